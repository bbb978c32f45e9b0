import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ZoomableView } from '@/components/photos/ZoomableView';
import { useServices } from '@/hooks/appContext';
import { photoNameSchema } from '@/logic/photo';
import { NotFoundScreen } from '@/screens/app/NotFoundScreen';
import { colors, spacing } from '@/theme/tokens';

export function PhotoScreen(): ReactElement {
  const { t } = useTranslation();
  const { photos } = useServices();
  const { name } = useLocalSearchParams<{ name: string }>();
  const [isMissing, setIsMissing] = useState(false);
  if (!photoNameSchema.safeParse(name).success) return <NotFoundScreen />;

  return (
    <Screen
      isScrollable={false}
      backgroundColor={colors.black}
      header={<ScreenHeader title={t('bikes.photos.title')} />}
      footer={!isMissing && <Note icon="search" text={t('bikes.photos.zoomHint')} />}
    >
      {isMissing ? (
        <View style={styles.message}>
          <Banner
            title={t('bikes.photos.missing.title')}
            message={t('bikes.photos.missing.message')}
          />
        </View>
      ) : (
        <ZoomableView>
          <Image
            accessible
            accessibilityLabel={t('bikes.photos.title')}
            source={{ uri: photos.getUri(name) }}
            contentFit="contain"
            // Keeps the full resolution for zooming.
            allowDownscaling={false}
            onError={() => setIsMissing(true)}
            style={StyleSheet.absoluteFill}
          />
        </ZoomableView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg },
});
