import { memo, type ReactElement } from 'react';
import { Circle } from 'react-native-svg';

// Fractional parts of irrational multiples scatter the stars, and keep them fixed between renders.
const STARS = Array.from({ length: 36 }, (_, index) => ({
  cx: `${((index * 0.7549 + 0.13) % 1) * 100}%`,
  cy: `${((index * index * 0.5698 + 0.07) % 1) * 70}%`,
  r: index % 5 === 0 ? 1.2 : 0.7,
  opacity: 0.35 + (index % 3) * 0.2,
}));

export const Stars = memo(function Stars(): ReactElement {
  return (
    <>
      {STARS.map((star) => (
        <Circle key={star.cx} {...star} />
      ))}
    </>
  );
});
