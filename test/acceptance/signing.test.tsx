import { screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { buildDeal, DEAL_ID } from '../builders';
import { advanceToSignatures, signOnPad } from '../dealFlow';
import { drawSignature } from '../drawSignature';
import { readAllDeals } from '../faultInjection';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { BLANK_PNG } from '../signatureImages';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const SIGNATURES_URL = `/edit/${DEAL_ID}/signatures`;

function renderSignatures() {
  const deal = buildDeal({ titlePhotoPath: `deals/${DEAL_ID}/title.jpg` });
  return renderApp({ deals: [deal], initialUrl: SIGNATURES_URL });
}

describe('Signatures', () => {
  it('check 5: three points are rejected with "Signature too short"', async () => {
    const dependencies = await renderSignatures();
    await pressButton('Use this signature');

    drawSignature(3);
    await pressButton('Accept');

    const [deal] = await readAllDeals(dependencies);
    expect(screen.getByText('Signature too short')).toBeOnTheScreen();
    expect(deal.signatures.buyer).toBeUndefined();
  });

  it('asks the seller by name to adopt the cropped signature', async () => {
    await renderSignatures();

    expect(
      screen.getByText(/I, Dana Whitlock, confirm that this is my signature/),
    ).toBeOnTheScreen();
  });

  it('refuses a crop without ink', async () => {
    const { fileStore } = await renderApp();
    jest.spyOn(fileStore, 'readBytes').mockResolvedValue(BLANK_PNG);
    await advanceToSignatures();

    await pressButton('Use this signature');

    expect(screen.getByText(/There is no signature in the box/)).toBeOnTheScreen();
  });

  it('lets the seller sign on screen instead', async () => {
    const dependencies = await renderSignatures();

    await pressButton('Sign on screen instead');
    await signOnPad();

    const [deal] = await readAllDeals(dependencies);
    expect(deal.signatures.seller).toMatchObject({ source: 'drawn', cropRect: null });
  });

  it('crops from a second photo', async () => {
    const { imageEditor } = await renderSignatures();
    const cropToPng = jest.spyOn(imageEditor, 'cropToPng');

    await pressButton('Signed on the back? Add a photo');
    await pressButton('Take photo');

    expect(cropToPng.mock.lastCall[0]).toContain('signature-photo');
  });

  it('keeps the display awake only while the pad is open', async () => {
    await renderSignatures();
    jest.mocked(activateKeepAwakeAsync).mockClear();
    jest.mocked(deactivateKeepAwake).mockClear();

    await pressButton('Use this signature');
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();

    await signOnPad();
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it('keeps the strokes when the signature cannot be stored', async () => {
    const { fileStore } = await renderApp({ deals: [buildDeal()], initialUrl: SIGNATURES_URL });
    jest.spyOn(fileStore, 'writeFile').mockRejectedValueOnce(new Error('Disk full'));
    await signOnPad();
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();

    await pressButton('Accept');

    expect(screen.getByLabelText('Signature of Dana Whitlock')).toBeOnTheScreen();
  });
});
