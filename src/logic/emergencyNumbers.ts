export const EMERGENCY_NUMBERS = {
  ambulance: '119',
  police: '110',
  policeAdvice: '#9110',
} as const;

export type EmergencyService = keyof typeof EMERGENCY_NUMBERS;
