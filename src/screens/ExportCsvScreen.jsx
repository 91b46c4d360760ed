import { Button } from '../components/common/Button';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { Skeleton } from '../components/common/Skeleton';
import { ExportProgress } from '../components/csvExport/ExportProgress';
import { ExportRangeList } from '../components/csvExport/ExportRangeList';
import { HistoryFailurePanel } from '../components/dayDetail/HistoryFailurePanel';
import { useCsvExport } from '../hooks/history/useCsvExport';

export function ExportCsvScreen() {
  const csvExport = useCsvExport();
  const { ranges, range, isExporting } = csvExport;

  if (csvExport.hasFailed) {
    return (
      <Screen title="Export CSV">
        <HistoryFailurePanel onRetry={csvExport.retryQuery} />
      </Screen>
    );
  }

  const footer = (
    <>
      {isExporting && (
        <ExportProgress fraction={csvExport.progressFraction} onCancel={csvExport.cancelExport} />
      )}
      <Button
        label="Export and share"
        icon="share-outline"
        isBusy={isExporting}
        isDisabled={!range?.registrationCount}
        onPress={csvExport.startExport}
      />
    </>
  );

  return (
    <Screen title="Export CSV" footer={footer}>
      <Section title="Period">
        {ranges ? (
          <ExportRangeList
            ranges={ranges}
            selectedRange={range}
            isDisabled={isExporting}
            onSelectIndex={csvExport.selectRangeIndex}
          />
        ) : (
          <Skeleton />
        )}
      </Section>
      {range?.registrationCount === 0 && (
        <Notice
          tone="warning"
          title="Nothing to export"
          message="No opening or closing was registered in this period."
        />
      )}
      <Notice
        title="For viewing only"
        message="The file opens in Excel, Numbers or Google Sheets, with one row for each registered item. It cannot be restored: use Backup for that."
      />
    </Screen>
  );
}
