import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { FIXED_COLORS } from '../../constants/colors';
import { CORNER, SPACE } from '../../constants/layout';
import { describeChecklist } from '../../domain/dayChecklists';
import { FOLDER_LABELS } from '../../domain/labels';
import { selectUses24HourClock } from '../../redux/slices/clockSlice';
import { ProgressArtwork } from '../checklist/ProgressArtwork';
import { AppText } from '../common/AppText';

const ARTWORK_CLEARANCE = 100;

/** The top of a registered checklist's card. */
export function RegistrationHeader({ checklist }) {
  const { folder } = checklist;
  const description = describeChecklist(checklist, useSelector(selectUses24HourClock));
  return (
    <View
      accessible
      role="heading"
      style={[styles.header, { backgroundColor: FIXED_COLORS.folderGradients[folder][0] }]}
    >
      <ProgressArtwork folder={folder} />
      <AppText variant="heading" style={styles.text}>
        {FOLDER_LABELS[folder]}
      </AppText>
      <AppText variant="smallLabel" style={styles.text}>{`Registered ${description}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 96,
    justifyContent: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: ARTWORK_CLEARANCE,
    paddingVertical: SPACE.md,
    borderTopLeftRadius: CORNER.card,
    borderTopRightRadius: CORNER.card,
    overflow: 'hidden',
  },
  text: { color: FIXED_COLORS.white },
});
