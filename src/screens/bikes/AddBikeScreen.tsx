import type { ReactElement } from 'react';

import { BikeForm } from '@/components/bikes/BikeForm';

export function AddBikeScreen(): ReactElement {
  return <BikeForm />;
}
