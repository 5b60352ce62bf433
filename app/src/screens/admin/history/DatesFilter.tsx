import { dayRangeSchema, MAX_HISTORY_DAYS, type Day } from '@geofence/contract';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import { MenuChip } from '../../../components/common/MenuChip';
import { FieldPair } from '../../../components/forms/FieldPair';
import { FormField } from '../../../components/forms/FormField';
import { Row } from '../../../components/layout/Row';
import { Sheet } from '../../../components/sheets/Sheet';
import { useDates } from '../../../hooks/useDates';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { page, spacing } from '../../../theme';

interface Days {
  from: Day;
  to: Day;
}

interface Props {
  days: Days;
  onChange(days: Partial<Days>): void;
}

function useQuickChoices(days: Days) {
  const { t } = useTranslation();
  const { daysAgo } = useDates();
  const choice = (label: string, first: number, last: number) => {
    const [from, to] = [daysAgo(first), daysAgo(last)];
    // A bound that is left open means today, and so moves on at midnight.
    const range = { from: first ? from : undefined, to: last ? to : undefined };
    return { label, range, selected: from === days.from && to === days.to };
  };
  return [
    choice(t('common.today'), 0, 0),
    choice(t('common.yesterday'), 1, 1),
    ...[7, 30].map(count =>
      choice(t('console.history.lastDays', { count }), count - 1, 0),
    ),
  ];
}

const short = (day: Day) => moment(day).format('D MMM');

export function DatesFilter(props: Props) {
  const { t } = useTranslation();
  const { from, to } = props.days;
  const quick = useQuickChoices(props.days).find(choice => choice.selected);
  const dates =
    from === to
      ? moment(from).format('D MMM YYYY')
      : t('console.history.range', { from: short(from), to: short(to) });
  return (
    <MenuChip
      selected
      label={t('console.history.dates')}
      value={quick?.label ?? dates}
      renderSheet={sheet => <DatesSheet {...props} {...sheet} />}
    />
  );
}

function DatesSheet(props: Props & { title: string; onClose(): void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(dayRangeSchema, props.days);
  const choices = useQuickChoices(props.days);

  function choose(range: Partial<Days>) {
    props.onChange(range);
    props.onClose();
  }
  const apply = () => handleSubmit(choose)();
  const field = (name: keyof Days) => (
    <FormField
      control={control}
      name={name}
      label={t(`console.history.${name}`)}
      keyboardType="numbers-and-punctuation"
      onSubmitEditing={apply}
    />
  );

  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Row role="radiogroup" aria-label={props.title} style={styles.choices}>
          {choices.map(({ range, ...chip }) => (
            <Chip key={chip.label} {...chip} onPress={() => choose(range)} />
          ))}
        </Row>
        <FieldPair>
          {field('from')}
          {field('to')}
        </FieldPair>
        <AppText variant="secondary" color="secondaryText">
          {t('console.history.datesHint', { count: MAX_HISTORY_DAYS })}
        </AppText>
        <Button label={t('console.history.apply')} onPress={apply} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { ...page, paddingTop: 0 },
  choices: { rowGap: spacing.sm },
});
