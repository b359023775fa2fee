import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportType } from '@/api/reports';
import { Illustration } from '@/components/art';
import { ListGroup, ListRow, RemotePhoto, Text } from '@/components/base';
import type { Coordinate } from '@/geo/coordinate';
import { useFormat } from '@/hooks';
import { useNearbyReportsQuery } from '@/hooks/reports/useReportQueries';
import { createStyles } from '@/styles';

const MAX_ROW_COUNT = 3;
const THUMBNAIL_SIZE = 44;

/** Only a hint against duplicates, so it shows nothing while loading, offline or on an error. */
export function NearbyReports({ type, coordinate }: { type: ReportType; coordinate: Coordinate }) {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDistance, formatRelativeTime } = useFormat();
  const { data: nearbyReports = [] } = useNearbyReportsQuery(type, coordinate);
  if (nearbyReports.length === 0) return null;

  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline">
        {t('form.nearbyTitle')}
      </Text>
      <ListGroup>
        {nearbyReports.slice(0, MAX_ROW_COUNT).map(({ report, distanceMetres }) => (
          <ListRow
            key={report.id}
            title={t(`types.${report.type}.title`)}
            subtitle={t('form.nearbyDetail', {
              distance: formatDistance(distanceMetres),
              time: formatRelativeTime(report.createdAt),
            })}
            leading={
              <RemotePhoto
                isThumbnail
                photoKey={report.photoKey}
                fallback={<Illustration name={report.type} size={THUMBNAIL_SIZE} />}
                style={styles.thumbnail}
              />
            }
            onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
          />
        ))}
      </ListGroup>
      <Text variant="caption">{t('form.nearbyHint')}</Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  section: { gap: spacing.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
}));
