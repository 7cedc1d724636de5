import { test, type Page } from '@playwright/test';
import { fillField, getButton, getSpines, openMenuItem, tapButton } from '../e2e/support/app';
import { openQuoteCapture, tapSentence } from '../e2e/support/quotes';
import { captureScreen, openThemedApp } from './support';

const LONGEST_TITLE = 'The Life and Strange Surprising Adventures of '.repeat(5).slice(0, 200);
const SENTENCE = 'It was the best of times, it was the worst of times. ';

function setRecognizedText(page: Page, text: string) {
  return page.evaluate((line) => {
    window.previewServices.textRecognizer.recognizeText = async () => [{ lines: [line] }];
  }, text);
}

test('quote capture', async ({ page }) => {
  await openThemedApp(page, 'scenario=sample');
  await page.evaluate(() => {
    const scripts = ['latin', 'chinese', 'japanese', 'korean', 'devanagari'];
    window.previewServices.textRecognizer.getSupportedScripts = async () => scripts;
  });
  await openQuoteCapture(page, 'Jane Eyre');
  await page.getByRole('switch', { name: 'Torch' }).tap();
  await page.getByTestId('focus-area').tap({ position: { x: 200, y: 160 } });
  await captureScreen(page, 'quote-viewfinder');
  await tapButton(page, 'Take photo');
  await tapSentence(page, 'no net ensnares me');
  await fillField(page, 'Page (optional)', '293');
  await captureScreen(page, 'quote-selection');
  await fillField(page, 'Quote', 'I am no bird.');
  await tapSentence(page, 'Another effort');
  await captureScreen(page, 'quote-replace-edits');
  await tapButton(page, 'Keep my edits');
  await tapButton(page, 'Retake');
  await captureScreen(page, 'quote-retake');
  await tapButton(page, 'Close');
  await tapButton(page, 'Save to Jane Eyre');
  await getButton(page, 'Quote options').scrollIntoViewIfNeeded();
  await captureScreen(page, 'quote-book-detail');
});

test('quote capture without a result', async ({ page }) => {
  await openThemedApp(page, 'scenario=sample&camera=denied');
  await openQuoteCapture(page, 'Jane Eyre');
  await captureScreen(page, 'quote-camera-refused');
  await tapButton(page, 'Type instead');
  await captureScreen(page, 'quote-typing');

  await page.evaluate(() => (window.previewServices.permissions.statuses.camera = 'unavailable'));
  await tapButton(page, 'Use the camera');
  await captureScreen(page, 'quote-camera-unavailable');
  await tapButton(page, 'Type instead');

  await page.evaluate(() => {
    const { permissions } = window.previewServices;
    permissions.statuses.camera = 'requestable';
    permissions.requestPermission = () => new Promise(() => undefined);
  });
  await tapButton(page, 'Use the camera');
  await captureScreen(page, 'quote-camera-request');
  await tapButton(page, 'Type instead');

  await page.evaluate(() => (window.previewServices.permissions.statuses.camera = 'granted'));
  await setRecognizedText(page, '');
  await tapButton(page, 'Use the camera');
  await tapButton(page, 'Take photo');
  await captureScreen(page, 'quote-no-text');

  await page.evaluate(() => {
    window.previewServices.textRecognizer.recognizeText = () => new Promise(() => undefined);
  });
  await tapButton(page, 'Retake');
  await tapButton(page, 'Take photo');
  await captureScreen(page, 'quote-recognizing');
});

test('quote capture with a failing camera', async ({ page }) => {
  await openThemedApp(page, 'scenario=sample');
  await page.evaluate(() => {
    window.previewServices.temporaryFiles.addFile = () => {
      throw new Error('addFile failed: the disk is full');
    };
  });
  await openQuoteCapture(page, 'Jane Eyre');
  await tapButton(page, 'Take photo');
  await captureScreen(page, 'quote-photo-failed');

  await page.evaluate(() => {
    window.previewServices.CameraPreview = ({ onUnavailable }) => void setTimeout(onUnavailable);
  });
  await tapButton(page, 'Retake');
  await captureScreen(page, 'quote-camera-start-failed');
});

test('quote list', async ({ page }) => {
  await openThemedApp(page, 'scenario=sample');
  await openMenuItem(page, 'Quotes');
  await captureScreen(page, 'quotes');
  await page.getByRole('searchbox').fill('whale');
  await captureScreen(page, 'quotes-no-match');
  await page.getByRole('searchbox').fill('austen');
  await tapButton(page, 'Quote options');
  await captureScreen(page, 'quotes-menu');
  await tapButton(page, 'Delete quote');
  await getButton(page, 'Cancel').waitFor();
  await captureScreen(page, 'quotes-delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, /^You pierce my soul/);
  await captureScreen(page, 'quotes-edit');
});

test('empty quote list and longest text', async ({ page }) => {
  await openThemedApp(page, 'scenario=fresh&tier=plus');
  await openMenuItem(page, 'Quotes');
  await captureScreen(page, 'quotes-empty');
  await tapButton(page, 'Add a book');
  await fillField(page, 'Title', LONGEST_TITLE);
  await fillField(page, 'Pages', '5000');
  await tapButton(page, 'Save');
  await tapButton(page, 'Back');
  await getSpines(page).tap();
  await getButton(page, /^Show on shelf/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'quote-book-detail-empty');

  await setRecognizedText(page, SENTENCE.repeat(40));
  await tapButton(page, 'Capture quote');
  await tapButton(page, 'Take photo');
  await fillField(page, 'Quote', SENTENCE.repeat(19));
  await fillField(page, 'Page (optional)', '5001');
  await tapButton(page, 'Save quote');
  await captureScreen(page, 'quote-errors');
  await fillField(page, 'Quote', SENTENCE.repeat(19).slice(0, 1000));
  await fillField(page, 'Page (optional)', '5000');
  await tapButton(page, 'Save quote');
  await getButton(page, 'Quote options').scrollIntoViewIfNeeded();
  await captureScreen(page, 'quote-book-detail-longest-text');
  await tapButton(page, 'All quotes');
  await captureScreen(page, 'quotes-longest-text');
});

test('quote list on the free tier', async ({ page }) => {
  await openThemedApp(page, 'scenario=free-full');
  await openMenuItem(page, 'Quotes');
  await captureScreen(page, 'quotes-locked');
});
