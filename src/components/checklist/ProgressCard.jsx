import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FIXED_COLORS } from '../../constants/colors';
import { CORNER, SIZE, SPACE } from '../../constants/layout';
import { formatShortDate, toLocalDate } from '../../domain/dates';
import { describeProgress } from '../../domain/sessions';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { ProgressArtwork } from './ProgressArtwork';

const { white, progressTrack, folderGradients } = FIXED_COLORS;

/** `progress` is the result of `countProgress`; `registration` is a completion record, if any. */
export function ProgressCard({ folder, progress, registration }) {
  const { doneCount, totalCount } = progress;
  return (
    <View style={[styles.card, { backgroundColor: folderGradients[folder][0] }]}>
      <View style={styles.progress}>
        <ProgressArtwork folder={folder} />
        <AppText variant="display" style={styles.text}>
          {doneCount}
          <AppText variant="heading" style={styles.total}>{` / ${totalCount}`}</AppText>
        </AppText>
        <AppText variant="smallLabel" style={[styles.text, styles.description]}>
          {describeProgress(progress)}
        </AppText>
        <ProgressBar
          label={`${doneCount} of ${totalCount} done`}
          fraction={doneCount / totalCount}
          fillColor={white}
          trackColor={progressTrack}
        />
      </View>
      {registration && <RegistrationLine registration={registration} />}
    </View>
  );
}

function RegistrationLine({ registration: { date, completedAt, staffName } }) {
  const { formatTime } = useTimeFormat();
  const dateSuffix = toLocalDate(completedAt) === date ? '' : ` for ${formatShortDate(date)}`;
  return (
    <Animated.View entering={FadeIn} style={styles.registration}>
      <Icon name="checkmark-circle" color={white} size={SIZE.icon} />
      <AppText variant="smallLabel" style={[styles.text, styles.registrationText]}>
        {`Registered ${formatTime(completedAt)} by ${staffName}${dateSuffix}`}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER.card, overflow: 'hidden' },
  progress: { minHeight: 108, padding: SPACE.lg, paddingTop: SPACE.md, justifyContent: 'center' },
  text: { color: white },
  total: { color: FIXED_COLORS.moon },
  description: { marginRight: 60, marginBottom: SPACE.md },
  registration: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: progressTrack,
  },
  registrationText: { flex: 1, minWidth: 0 },
});
