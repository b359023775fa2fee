import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportType } from '@/api/reports';
import { FieldError, type IconName, OptionRow, Text } from '@/components/base';
import { REPORT_TYPES } from '@/queue';
import { createStyles } from '@/styles';

const REPORT_TYPE_ICONS: Record<ReportType, IconName> = {
  dumping: 'trash-can',
  hazard: 'tree',
  ragweed: 'flower-pollen',
};

interface ReportTypeFieldProps {
  value: ReportType | null;
  error: string | undefined;
  onChange: (type: ReportType) => void;
}

export function ReportTypeField({ value, error, onChange }: ReportTypeFieldProps) {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  return (
    <View role="radiogroup" accessibilityLabel={t('form.type')} style={styles.field}>
      <Text variant="overline">{t('form.type')}</Text>
      {REPORT_TYPES.map((type) => (
        <OptionRow
          key={type}
          tone="report"
          icon={REPORT_TYPE_ICONS[type]}
          title={t(`types.${type}.title`)}
          description={t(`types.${type}.description`)}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ field: { gap: spacing.sm } }));
