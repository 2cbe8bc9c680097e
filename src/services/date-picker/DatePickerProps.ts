import type { IsoDate } from '@/domain/time/isoDate';

/** An inline calendar. */
export interface DatePickerProps {
  isoDate: IsoDate;
  minIsoDate: IsoDate;
  maxIsoDate: IsoDate;
  onChange(isoDate: IsoDate): void;
}
