import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { useDates } from '../../../components/hooks/useDates';
import { useLedger } from '../../../components/hooks/useLedger';
import { Icon, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { ScrollScreen } from '../../../components/Screen';
import type {
  ImportAnswers,
  ImportQuestion,
  QuestionChoice,
} from '../../../domain/csv/fileConventions';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { describeQuestion } from '../csvMessages';
import { EditColumnsButton } from './EditColumnsButton';
import { StepHeading } from './StepHeading';

const QUESTION_ICONS: Record<ImportQuestion['kind'], IconName> = {
  dateOrder: 'calendar-outline',
  decimalSeparator: 'calculator-outline',
  sign: 'swap-vertical-outline',
  currency: 'globe-outline',
};

interface QuestionStepProps {
  question: ImportQuestion;
  onAnswer: (answer: ImportAnswers) => void;
  onEditColumns: () => void;
}

/** No choice is preselected, so that a stray tap cannot decide how amounts or dates are read. */
export function QuestionStep({ question, onAnswer, onEditColumns }: QuestionStepProps) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const { formatDate } = useDates();
  const { currency, moneyFormatter } = useLedger();
  const [selectedChoice, setSelectedChoice] = useState<QuestionChoice | null>(null);

  function describeReading({ reading }: QuestionChoice): string | undefined {
    if (reading === undefined) return undefined;
    if (reading === null) return t('csv.choices.noReading');
    const readingText =
      question.kind === 'dateOrder'
        ? formatDate(reading, 'long')
        : reading.replace('.', moneyFormatter.decimalSeparator);
    return t('csv.choices.reading', { reading: readingText });
  }

  return (
    <ScrollScreen
      title={t('csv.import.title')}
      navigationButton="close"
      actions={<EditColumnsButton onPress={onEditColumns} />}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={selectedChoice === null}
          onPress={() => selectedChoice && onAnswer(selectedChoice.answer)}
        />
      }
    >
      <StepHeading
        icon={QUESTION_ICONS[question.kind]}
        color={colors.accent}
        {...describeQuestion(t, question, currency)}
      />
      <View role="radiogroup">
        <ListCard>
          {question.choices.map((choice) => (
            <ListRow
              key={choice.name}
              role="radio"
              aria-checked={choice === selectedChoice}
              title={t(`csv.choices.${choice.name}`, { currencyCode: currency.code })}
              subtitle={describeReading(choice)}
              isSubtitleMultiline
              trailing={
                choice === selectedChoice ? (
                  <Icon name="checkmark-circle" size={24} color="accent" />
                ) : (
                  <Icon name="ellipse-outline" size={24} color="textMuted" />
                )
              }
              onPress={() => setSelectedChoice(choice)}
            />
          ))}
        </ListCard>
      </View>
    </ScrollScreen>
  );
}
