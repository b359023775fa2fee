import type { ComponentType } from 'react';

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Asks for the permission that `source` needs. The photo is temporary and not downscaled. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

/** Dates are calendar dates in the form `yyyy-MM-dd`. */
export interface DateFieldProps {
  value: string;
  maximumDate: string;
  /** A BCP 47 language tag. */
  language: string;
  accessibilityLabel: string;
  onChange: (date: string) => void;
}

export interface DatePicker {
  /** Shows `value` and opens the system's calendar on a tap. */
  DateField: ComponentType<DateFieldProps>;
}
