import escapeHtml from 'escape-html';

import type { Deal, Party, PartyRole, Signature, SignatureSource } from '../../deal/types';
import { createRow, createSpacer, createStack, type Block } from '../layout/blocks';
import type { Section } from '../layout/paginate';
import { createText } from '../layout/textBlocks';
import { listChangeStatements } from '../listChangeStatements';
import { formatPrintedDate } from '../printedValues';
import { addHeading, COLUMN_GAP, createPartyRows, createSignatureLine } from './formParts';

/** Base64 PNGs, trimmed to the ink, of any aspect ratio. */
export type SignatureImages = Partial<Record<PartyRole, string>>;

const IMAGE_WIDTH_PX = 260;
const IMAGE_HEIGHT_PX = 48;

const SOURCE_LABELS: Record<SignatureSource, string> = {
  title_crop: 'Adopted from the title',
  drawn: 'Signed on screen',
};

/** Leaves the same height empty when `pngBase64` is undefined. */
function createSignatureImage(pngBase64?: string): Block {
  const source = pngBase64 && `data:image/png;base64,${escapeHtml(pngBase64)}`;
  return {
    render({ density }) {
      const heightPx = Math.round(IMAGE_HEIGHT_PX * density.textScale);
      const css = `width:${IMAGE_WIDTH_PX}px;height:${heightPx}px`;
      const html = source
        ? `<img alt="Signature" style="${css}" src="${source}">`
        : `<div style="${css}"></div>`;
      return { html, heightPx };
    },
  };
}

function createSignatureField(
  role: PartyRole,
  party: Party,
  signature: Signature | undefined,
  pngBase64: string | undefined,
): Block {
  if (!signature) {
    return createStack([createSignatureImage(), createSignatureLine(role, party, 'Not signed')], 3);
  }
  const signer = signature.signedTerms.parties[role] ?? party;
  const origin = `${SOURCE_LABELS[signature.source]} on ${formatPrintedDate(signature.signedDate)}`;
  const caption = pngBase64 ? origin : `${origin} (image unavailable)`;
  return createStack(
    [createSignatureImage(pngBase64), createSignatureLine(role, signer, caption)],
    3,
  );
}

/** Returns one block for each of `statements`, so that a long list can span pages. */
function createChangeBlocks(statements: string[]): Block[] {
  return statements.map((statement, index) => {
    const text = createText('body', statement);
    return index === 0
      ? addHeading('Changed after signing', [text])
      : createStack([createSpacer(3), text]);
  });
}

export function createSignatureSection(deal: Deal, signatureImages: SignatureImages): Section {
  const rows = createPartyRows(deal.parties, (role, party) =>
    createSignatureField(role, party, deal.signatures[role], signatureImages[role]),
  ).map((columns) => createRow(columns, COLUMN_GAP));

  return [addHeading('7. Signatures', rows), ...createChangeBlocks(listChangeStatements(deal))];
}
