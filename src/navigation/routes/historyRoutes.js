import { DayDetailScreen } from '../../screens/DayDetailScreen';
import { ExportCsvScreen } from '../../screens/ExportCsvScreen';

export const historyRoutes = {
  parent: { DayDetail: DayDetailScreen },
  admin: { ExportCsv: ExportCsvScreen },
  child: { DayDetail: DayDetailScreen },
};
