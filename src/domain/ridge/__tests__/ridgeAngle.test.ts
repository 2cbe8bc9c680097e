import { createRidgeMeasurementsSchema, ridgeAngleSchema } from '../ridgeAngle';

describe('ridgeAngleSchema', () => {
  it.each([
    ['0', 0],
    ['45', 45],
    ['7,5', 7.5],
    [' 10 ° ', 10],
    ['12 degrees', 12],
    [' ', null],
  ])('reads %j as %p', (text, expected) => {
    expect(ridgeAngleSchema.parse(text)).toBe(expected);
  });

  it.each(['-1', '45.1', 'steep', '10%'])('rejects %j and gives the range', (text) => {
    expect(ridgeAngleSchema.safeParse(text).error.issues).toMatchObject([
      { message: 'Enter an angle from 0 to 45°' },
    ]);
  });
});

describe('createRidgeMeasurementsSchema', () => {
  it.each([
    ['metric', '1000', '1', 45],
    ['metric', '577', '1', 30],
    ['imperial', '2640', '1', 26.6],
  ])('converts a %s height of %s at a distance of %s to %d°', (unitSystem, height, distance, angleDeg) => {
    expect(createRidgeMeasurementsSchema(unitSystem).parse({ height, distance })).toEqual({ angleDeg });
  });

  it.each([
    ['1,200', '3', 'height', 'could be thousands or a decimal'],
    ['', '3', 'height', 'Enter a number above 0'],
    ['300', '0', 'distance', 'Enter a number above 0'],
    ['1500', '1', 'distance', 'steeper than 45°'],
  ])(
    'rejects height %j at distance %j with an error on the %s',
    (height, distance, fieldName, expectedMessage) => {
      const { error } = createRidgeMeasurementsSchema('metric').safeParse({ height, distance });

      expect(error.issues).toMatchObject([
        { path: [fieldName], message: expect.stringContaining(expectedMessage) },
      ]);
    },
  );
});
