import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ListGroup } from '@/components/common/ListGroup';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/common/SearchField';
import { Section } from '@/components/common/Section';
import { BlueTicketRow } from '@/components/rules/BlueTicketRow';
import { ContentDateNote } from '@/components/rules/ContentDateNote';
import { CriminalOffenceRow } from '@/components/rules/CriminalOffenceRow';
import { RuleRow } from '@/components/rules/RuleRow';
import { SOURCES } from '@/data/legalSources';
import { BLUE_TICKETS } from '@/data/rules/blueTickets';
import { CRIMINAL_OFFENCES } from '@/data/rules/criminalOffences';
import { FIVE_RULES } from '@/data/rules/fiveRules';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLanguage } from '@/hooks/useLanguage';
import { searchRules } from '@/logic/rules';
import { spacing } from '@/theme/tokens';

export function RulesScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const rules = searchRules(FIVE_RULES, query);
  const tickets = searchRules(BLUE_TICKETS, query);
  const offences = searchRules(CRIMINAL_OFFENCES, query);
  const matchCount = rules.length + tickets.length + offences.length;
  useAnnouncement(query ? t('quiz.rules.matchCount', { count: matchCount }) : null);

  return (
    <Screen header={<ScreenHeader title={t('quiz.rules.title')} />}>
      <SearchField
        accessibilityLabel={t('quiz.rules.search')}
        clearLabel={t('quiz.rules.clearSearch')}
        placeholder={t('quiz.rules.searchPlaceholder')}
        query={query}
        onChange={setQuery}
      />
      {matchCount === 0 && (
        // The wrapper keeps the message at the top, clear of the keyboard.
        <View>
          <EmptyState
            pose="thinking"
            title={t('quiz.rules.noMatch.title')}
            message={t('quiz.rules.noMatch.message')}
          />
        </View>
      )}
      {rules.length > 0 && (
        <Section title={t('quiz.rules.fiveRules')}>
          <Card variant="pastel" style={styles.rules}>
            {rules.map((rule) => (
              <RuleRow key={rule.id} rule={rule} number={FIVE_RULES.indexOf(rule) + 1} />
            ))}
            <AppText variant="caption" tone="secondary">
              {t('quiz.source', { sources: SOURCES.fiveRules[language] })}
            </AppText>
          </Card>
        </Section>
      )}
      {tickets.length > 0 && (
        <Section title={t('quiz.rules.blueTickets.title')}>
          <AppText variant="caption" tone="secondary">
            {t('quiz.rules.blueTickets.summary')}
          </AppText>
          <ListGroup>
            {tickets.map((ticket) => (
              <BlueTicketRow key={ticket.id} ticket={ticket} />
            ))}
          </ListGroup>
          <AppText variant="caption" tone="secondary">
            {t('quiz.source', { sources: SOURCES.ticketTable[language] })}
          </AppText>
        </Section>
      )}
      {offences.length > 0 && (
        <Section title={t('quiz.rules.redTickets.title')}>
          <AppText variant="caption" tone="secondary">
            {t('quiz.rules.redTickets.summary')}
          </AppText>
          <ListGroup>
            {offences.map((offence) => (
              <CriminalOffenceRow key={offence.id} offence={offence} />
            ))}
          </ListGroup>
        </Section>
      )}
      <ContentDateNote />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rules: { gap: spacing.md },
});
