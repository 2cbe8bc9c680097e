import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { StatTile } from '@/components/StatTile';
import { formatAperture } from '@/domain/photos/cameraSettings';
import type { Photo } from '@/domain/photos/photo';
import { SPACING } from '@/theme';

/** Shows the camera details that `photo` has, and nothing if it has none. */
export function CameraCard({ photo }: { photo: Photo }): ReactElement | null {
  const { camera, lens, focalMm, aperture, shutter, iso } = photo;
  const [title, subtitle] = compact([camera, lens]);
  const settings = compact([
    focalMm !== null && { label: 'Focal length', value: `${focalMm} mm` },
    aperture !== null && { label: 'Aperture', value: formatAperture(aperture) },
    shutter !== null && { label: 'Shutter', value: shutter },
    iso !== null && { label: 'ISO', value: String(iso) },
  ]);
  if (title === undefined && settings.length === 0) return null;

  return (
    <Card title="Camera">
      {title !== undefined && <ListRow icon="camera-outline" title={title} subtitle={subtitle} />}
      {settings.length > 0 && (
        <View style={styles.grid}>
          {settings.map((setting) => (
            <View key={setting.label} style={styles.cell}>
              <StatTile {...setting} />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Two columns of equal width.
  cell: { flexGrow: 1, flexBasis: '40%' },
});
