import type { SegmentOption } from '@/components/SegmentedControl';
import { PHOTO_KIND_LABELS, PHOTO_KINDS, type PhotoKind } from '@/domain/photos/photo';

export const KIND_OPTIONS: readonly SegmentOption<PhotoKind>[] = PHOTO_KINDS.map((kind) => ({
  value: kind,
  label: PHOTO_KIND_LABELS[kind],
}));
