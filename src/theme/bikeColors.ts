import type { BikeColour } from '@/logic/bikeColour';

export const frameColors: Record<BikeColour, string> = {
  black: '#1D1B1C',
  white: '#FFFFFF',
  silver: '#C9CDD3',
  grey: '#7D8087',
  navy: '#27407F',
  blue: '#2F80E4',
  green: '#2E9E63',
  yellow: '#F7CB2D',
  orange: '#F5862B',
  red: '#D8343A',
  pink: '#F77FBE',
  purple: '#8450C4',
  brown: '#85573A',
  beige: '#E2CCA6',
};
