// The browser's scanner on the adapters' page, from the shutter's photo to its lines.

export async function openScanner(browser, url, options) {
  const page = await browser.newPage(options);
  await page.goto(`${url}/?reader`);
  await page.waitForFunction(() => globalThis.adapters?.useReaderStatus.getState().isReady, null, {
    timeout: 120_000,
  });
  await page.evaluate(() => globalThis.adapters.prepareScanning());
  return page;
}

/** What `scanImage` gives, with the `ms` that it took and the page's `longestStall` meanwhile. */
export function scanPicture(page, bytes) {
  return page.evaluate(async (base64) => {
    const { keepPhoto, scanImage } = globalThis.adapters;
    const started = performance.now();
    let [tick, longestStall] = [started, 0];
    const watch = setInterval(() => {
      longestStall = Math.max(longestStall, performance.now() - tick);
      tick = performance.now();
    }, 10);
    try {
      const scan = await scanImage(await keepPhoto({ uri: `data:image/jpeg;base64,${base64}` }));
      return { ...scan, ms: performance.now() - started, longestStall };
    } finally {
      clearInterval(watch);
    }
  }, bytes.toString('base64'));
}
