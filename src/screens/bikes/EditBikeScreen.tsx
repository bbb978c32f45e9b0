import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BikeForm, type BikeFormSection } from '@/components/bikes/BikeForm';
import { useRouteBike } from '@/hooks/useRouteBike';
import { NotFoundScreen } from '@/screens/app/NotFoundScreen';

export function EditBikeScreen(): ReactElement {
  const bike = useRouteBike();
  const { section } = useLocalSearchParams<{ section?: BikeFormSection }>();
  if (!bike) return <NotFoundScreen />;
  return <BikeForm key={bike.id} bike={bike} focusedSection={section} />;
}
