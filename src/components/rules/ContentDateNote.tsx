import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/common/Note';
import { LEGAL_CONTENT_DATE } from '@/data/legalSources';
import { useDateFormat } from '@/hooks/useDateFormat';

export function ContentDateNote(): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useDateFormat();
  return <Note text={t('quiz.contentDate', { date: formatCalendarDate(LEGAL_CONTENT_DATE) })} />;
}
