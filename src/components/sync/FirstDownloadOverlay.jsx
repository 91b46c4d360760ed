import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SIZE, SPACE } from '../../constants/layout';
import { formatCount } from '../../domain/text';
import { firstDownloadDismissed, selectDownloadedCount } from '../../redux/slices/syncStatusSlice';
import { Button } from '../common/Button';
import { Page } from '../common/Screen';
import { BusyPanel } from './BusyPanel';

/** Covers the app during the first download after joining. The server gives no total. */
export function FirstDownloadOverlay() {
  const dispatch = useDispatch();
  const downloadedCount = useSelector(selectDownloadedCount);
  if (downloadedCount === null) return null;

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Page>
        <ScrollView contentContainerStyle={styles.content}>
          <BusyPanel
            icon="cloud-download-outline"
            title="Downloading"
            message={
              downloadedCount === 0
                ? 'Getting the checklists and history.'
                : `${formatCount(downloadedCount, 'record')} received so far.`
            }
          >
            <Button
              label="Continue while it downloads"
              variant="text"
              onPress={() => dispatch(firstDownloadDismissed())}
            />
          </BusyPanel>
        </ScrollView>
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.sideColumnWidth + 2 * SPACE.xxl,
    padding: SPACE.lg,
  },
});
