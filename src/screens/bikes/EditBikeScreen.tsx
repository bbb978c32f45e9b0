import type { ReactElement } from 'react';

import { BikeForm } from '@/components/bikes/BikeForm';
import { useRouteBike } from '@/hooks/useRouteBike';
import { NotFoundScreen } from '@/screens/app/NotFoundScreen';

export function EditBikeScreen(): ReactElement {
  const bike = useRouteBike();
  return bike ? <BikeForm key={bike.id} bike={bike} /> : <NotFoundScreen />;
}
