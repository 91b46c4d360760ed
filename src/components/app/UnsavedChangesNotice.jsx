import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { SPACE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { selectHasUnwrittenState } from '../../redux/slices/storageSlice';
import { persistState } from '../../redux/thunks/recordThunks';
import { Notice } from '../common/Notice';

/** Shown above every screen until a failed write has been repeated successfully. */
export function UnsavedChangesNotice() {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  if (!useSelector(selectHasUnwrittenState)) return null;

  // The screen below adds the top inset again, which the negative margin cancels.
  const placement = { paddingTop: top + SPACE.sm, marginBottom: -top };
  return (
    <View role="alert" style={[styles.container, placement, { backgroundColor: colors.page }]}>
      <Notice
        tone="error"
        title="Latest changes are not saved"
        message="This device may be out of storage. Free some space before closing Flipsign."
        action={{ label: 'Try again', onPress: () => dispatch(persistState()) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACE.lg, zIndex: 1 },
});
