import { listGalleryRows } from '../galleryRows';

const createPhoto = (isoInstant, utcOffsetMinutes = 0) => ({
  takenAtMs: Date.parse(isoInstant),
  utcOffsetMinutes,
});

describe('listGalleryRows', () => {
  it('starts a new row for each month, latest first', () => {
    const photos = ['2028-01-09', '2028-01-06', '2028-01-03', '2027-12-30'].map((isoDate) =>
      createPhoto(isoDate),
    );

    expect(listGalleryRows(photos)).toMatchObject([
      { startsMonth: true, photos: [photos[0], photos[1]] },
      { startsMonth: false, photos: [photos[2]] },
      { startsMonth: true, photos: [photos[3]] },
    ]);
  });

  it('groups by the month at the location of capture', () => {
    const septemberInHawaii = createPhoto('2027-09-30T18:20-10:00', -600);
    const earlierOctoberInTokyo = createPhoto('2027-10-01T05:35+09:00', 540);

    const rows = listGalleryRows([septemberInHawaii, earlierOctoberInTokyo]);

    expect(rows.map((row) => row.photos)).toEqual([[earlierOctoberInTokyo], [septemberInHawaii]]);
  });
});
