import { formatCount } from '../count';
import { renderSection, renderUserText } from './elements';
import { html, type Html } from './html';
import { MAX_PHOTO_PAIR_COUNT, type PhotoPair } from './photoPairs';
import { PHOTO_KIND_LABELS, type Photo } from '../photos/photo';
import { formatSessionDuration } from '../sessions/duration';
import { METHOD_LABELS } from '../sessions/method';
import type { DateFormatter } from '../time/dateFormatter';

/** Base64 JPEGs by Photo.fileUri. A missing or unreadable photo has no entry. */
export type EncodedPhotos = ReadonlyMap<string, string>;

function renderPhoto({ kind, fileUri }: Photo, encodedPhotos: EncodedPhotos): Html {
  const label = PHOTO_KIND_LABELS[kind];
  const base64 = encodedPhotos.get(fileUri);
  const image =
    base64 === undefined
      ? html`<p class="muted">Photo unavailable</p>`
      : html`<img alt="${label} photo" src="data:image/jpeg;base64,${base64}" />`;
  return html`<div class="photo">${image}<span>${label}</span></div>`;
}

function renderPair(
  { before, after, session }: PhotoPair,
  encodedPhotos: EncodedPhotos,
  { formatFullDate }: DateFormatter,
): Html {
  return html`<figure>
    ${renderPhoto(before, encodedPhotos)} ${renderPhoto(after, encodedPhotos)}
    <figcaption>
      <strong>${renderUserText(session.plot)}</strong>
      <p>${renderUserText(session.weedType)}</p>
      <p class="muted">${formatFullDate(session.startAt)}</p>
      <p class="muted">${METHOD_LABELS[session.method]} · ${formatSessionDuration(session)}</p>
    </figcaption>
  </figure>`;
}

export function renderPhotoSection(
  pairs: readonly PhotoPair[],
  encodedPhotos: EncodedPhotos,
  formatter: DateFormatter,
): Html | false {
  if (pairs.length === 0) return false;

  const latestPairs = pairs.slice(0, MAX_PHOTO_PAIR_COUNT);
  const figures = latestPairs
    .filter(({ before, after }) =>
      [before, after].some(({ fileUri }) => encodedPhotos.has(fileUri)),
    )
    .map((pair) => renderPair(pair, encodedPhotos, formatter));

  const sentences: string[] = [];
  if (pairs.length > latestPairs.length) {
    sentences.push(
      `Showing the latest ${latestPairs.length} of ${formatCount(pairs.length, 'pair')}.`,
    );
  }
  const unavailableCount = latestPairs.length - figures.length;
  if (unavailableCount > 0) {
    sentences.push(`The photos of ${formatCount(unavailableCount, 'session')} are unavailable.`);
  }
  return renderSection('Before and after', sentences.join(' '), figures);
}
