export interface RestLightSteps {
  title: string;
  steps: readonly string[];
}

export const REST_LIGHT_STEPS: Record<'ios' | 'android', RestLightSteps> = {
  ios: {
    title: 'On your iPhone',
    steps: [
      'Open Settings, then Display & Brightness, then Night Shift.',
      'Turn on Scheduled, tap the times and choose Sunset to Sunrise, or set times of your own.',
      'To go warmer, drag the Colour Temperature slider towards More Warm and lower the brightness.',
    ],
  },
  android: {
    title: 'On your Android phone',
    steps: [
      'Open Settings, then Display, then Night Light. Some phones call it Eye comfort shield or Reading mode.',
      'Under Schedule, choose sunset to sunrise, or set times of your own.',
      'To go warmer, raise the Intensity or Colour temperature slider and lower the brightness.',
    ],
  },
};
