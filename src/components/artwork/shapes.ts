// Silhouettes that several scenes use. Each has its origin at the middle of its base.
import { traceEllipse, traceFoliage, traceSymmetric } from './paths';

export const BIRD = 'M0 0q-2-2.6-5-1.6 3 0 5 2.8 2-3.2 5-3.6-3.2-.4-5 2.4z';

export const PERSON = `${traceEllipse(0, -18, 1.5, 1.8)}M-1-16.3h2q1.8.3 2 2l.6 5.5h-1l-.6-4.2-.1 4.5-.2 8.5h-1.3l-.4-8-.4 8h-1.3l-.2-8.5-.1-4.5-.6 4.2h-1l.6-5.5q.2-1.7 2-2z`;

export const TRIPOD = 'M-2-15.5h3v.7h2.6v1.8H1v.8H.5L4.3 0h-.6L.3-10.5V0h-.6v-10.5L-3.7 0h-.6L-.5-12.2H-2z';

export const SAILBOAT = 'M-6-1.8h12l-2 1.8h-8.5zM0-16v13.4h-5.5q2-7 5.5-13.4zM.8-14q4 5 4.7 11.4h-4.7z';

export const LIGHTHOUSE = traceSymmetric('0,-39 3.8,-34.5 3,-34.5 3,-29.5 5,-29.5 5,-28 3.5,-27 5.5,0');
export const LIGHTHOUSE_LAMP = 'M-2-33.8h4v3.6h-4z';

export const CABIN = 'M-9 0v-8h-1.5l5-6H3v-2h2v2h.5l5 6H9v8z';
export const CABIN_WINDOWS = 'M-6-6.5h3v3.2h-3zM-1.5-6.5h3v3.2h-3zM3.5-6.5h2.5v5.5h-2.5z';

export const PINE = traceSymmetric(
  '0,-30 2.3,-23.5 1.2,-23.8 4,-18 2.3,-18.4 5.7,-12 3.4,-12.5 7.5,-5 .8,-5.8 .8,0',
);

export const ACACIA = `M-1.2 0q1-8-.6-12L-14-22l1-.4 10 7-1-8h1l2.6 9L8-23h1.2L4-17.5 15-22.5l.4.7L1-13.5Q.8-6 1.5 0z${traceFoliage(0, -23.5, 19, 1.5)}${traceFoliage(-1, -26, 13, 1.6)}`;

export const OAK = `M-2 0q1.2-6 .6-11L-8-18l.8-.6L-.8-14V-22h1.4v8L7-19l.7.7L1.4-11Q1-5 2.2 0z${traceFoliage(0, -25, 9, 6)}${traceFoliage(-8, -19, 7, 4)}${traceFoliage(8, -19.5, 7, 4)}`;

export const PALM =
  'M-1.2 0Q0-22 5-38h1Q2-22 1.5 0zM5.5-38q-11-5-17 6 8-7 17-6-8 1-10 12 4-8 10-12 6 4 7 12 2-10-7-12 10-1 16 7-4-12-16-7 7-6 15-3-8-7-15 3 1-7 7-10-8 0-7 10-2-9-10-9 7 3 10 9-7-8-16-2 8-2 16 2z';

export const GIRAFFE =
  'M-7 0V-9l-.5-5-1.3 5h-.4Q-8.5-17.5-5-18.5L1-21.5Q5-27 7.5-33.5L7.2-36h.6l.7 1.8L13-31.5l-.4 1-3.3-.8Q7-24 5-18l-.7 4L5.5 0h-1L2.8-12 1.5 0h-1L.7-13l-4.2-.5-.8 4.5L-3 0h-1l-1.7-8.5L-6 0z';

export const CAMEL =
  'M-8 0l.3-6-.6-5Q-8-14.5-5.5-15.5q3-5 6-1Q2-14 4.5-13.3 7-13 7.5-17 8-19 10-18.5l2.5 1v1l-2.8.3Q9.5-10 3.5-9.7L3.3-6 5 0H4L2-6 .8 0h-1L.5-9l-5-.7L-5-6l1.5 6h-1l-2-6L-7 0z';

export const CUMULUS = 'M-30 0q-1-6 8-6 1-7 10-5 3-8 12-6 6 0 8 6 9-3 12 4 11-1 12 7z';
