import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const REMINDER_DURATION_MS = 3000;

export function HeadlampReminder(): ReactElement | null {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  useAnnouncement(t('safety.notes.headlamp'));

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(false), REMINDER_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <Banner
      icon="flashlight"
      title={t('safety.warnings.headlamp.title')}
      message={t('safety.warnings.headlamp.body')}
    />
  );
}
