import { toLocalDate } from '../../domain/calendar-date';
import { formatShortDate } from '../../domain/format-date';
import { getDisplayPath } from '../../domain/owned-photos';
import { html, type Html } from './html';
import type { ImageUris, Report, ReportPhoto } from './report';

// A row's aspect ratio is the sum of its photos' aspect ratios.
/** A row from this ratio up spans the page, as two 4:3 photos do. */
const minFullRowAspectRatio = 2.5;
/** Fits two 16:9 photos. */
const maxRowAspectRatio = 3.6;
/** A row that does not span the page is padded to this ratio, which bounds its height. */
const paddedRowAspectRatio = 3;
/** A narrower photo is padded, so that its caption fits. */
const minAspectRatio = 0.55;

export function getAspectRatio({ width, height }: ReportPhoto): number {
  return Math.max(width / height, minAspectRatio);
}

function sumAspectRatios(photos: readonly ReportPhoto[]): number {
  return photos.reduce((total, photo) => total + getAspectRatio(photo), 0);
}

function splitIntoRows(photos: readonly ReportPhoto[]): ReportPhoto[][] {
  const rows: ReportPhoto[][] = [];
  for (const photo of photos) {
    const row = rows.at(-1);
    if (row && sumAspectRatios([...row, photo]) <= maxRowAspectRatio) row.push(photo);
    else rows.push([photo]);
  }
  return rows;
}

function renderPhoto(photo: ReportPhoto, report: Report, imageUris: ImageUris): Html {
  const { findingLabel } = report.details.profile;
  const owner = { finding: findingLabel, response: 'Response', review: 'Review' }[photo.ownerType];
  const date = formatShortDate(toLocalDate(photo.takenAt), report.currentDate);
  const uri = imageUris.get(getDisplayPath(photo));
  const aspectRatio = getAspectRatio(photo).toFixed(4);
  const style = `aspect-ratio: ${aspectRatio}`;
  const image = uri
    ? html`<img alt="Photo ${photo.photoNumber}" style="${style}" src="${uri}" />`
    : html`<div class="placeholder" style="${style}">Photo not available</div>`;
  return html`<figure style="flex-grow: ${aspectRatio}">
    ${image}
    <figcaption class="caption">
      Photo ${photo.photoNumber} · <bdi>${owner}</bdi>, ${date}
    </figcaption>
  </figure>`;
}

/**
 * Returns rows in which the photos have one height and are not cropped. `aside` occupies the
 * unused width of a row.
 */
export function renderPhotoRows(
  photos: readonly ReportPhoto[],
  report: Report,
  imageUris: ImageUris,
  aside: Html | null = null,
): Html[] {
  return splitIntoRows(photos).map((row) => {
    const rowAspectRatio = sumAspectRatios(row);
    const unusedWidth = paddedRowAspectRatio - rowAspectRatio;
    const filler = html`<aside style="flex-grow: ${unusedWidth.toFixed(4)}">${aside}</aside>`;
    return html`<div class="unbroken">
      <div class="photo-row">
        ${row.map((photo) => renderPhoto(photo, report, imageUris))}
        ${rowAspectRatio < minFullRowAspectRatio && filler}
      </div>
    </div>`;
  });
}
