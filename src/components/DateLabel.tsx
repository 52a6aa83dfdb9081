import { useFormat } from '../hooks/useFormat';
import { RowLabel } from './RowLabel';

export function DateLabel({ date }: { date: string }) {
  const { formatDate } = useFormat();
  return <RowLabel top={formatDate(date, 'weekdayShort')} bottom={formatDate(date, 'day')} />;
}
