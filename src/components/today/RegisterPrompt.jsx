import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { SPACE } from '../../constants/layout';
import { describeProgress } from '../../domain/sessions';
import { selectProgress } from '../../redux/selectors/checklistSelectors';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

/** Ready when every active item is Done; until then disabled, with what blocks it. */
export function RegisterPrompt({ folder }) {
  const navigation = useNavigation();
  const progress = useSelector((state) => selectProgress(state, folder));

  const button = (
    <Button
      label="Register completion"
      icon="create-outline"
      isDisabled={!progress.isComplete}
      onPress={() => navigation.navigate('RegisterCompletion', { folder })}
    />
  );

  if (!progress.isComplete) {
    return (
      <View style={styles.blocked}>
        {button}
        <AppText variant="caption" tone="tertiary" isCentered>
          Not ready yet: {describeProgress(progress)}
        </AppText>
      </View>
    );
  }
  return (
    <Animated.View entering={FadeInDown}>
      <Card tone="success" style={styles.banner}>
        <View style={styles.heading}>
          <Icon name="checkmark-circle" tone="success" />
          <AppText variant="label" tone="success" isCompact>
            Ready to sign off
          </AppText>
        </View>
        {button}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocked: { gap: SPACE.sm },
  banner: { gap: SPACE.sm, padding: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
