const QUIET_FRAME_COUNT = 4;

// A running timer or level meter never stops changing the document.
const MAX_FRAME_COUNT = 40;

const emulationsByPage = new WeakMap();

/** Waits until the images are decoded and the document has not changed for `QUIET_FRAME_COUNT` frames. */
function waitForStableLayout(page) {
  return page.evaluate(
    async ([quietFrameCount, maxFrameCount]) => {
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document.body, { subtree: true, attributes: true, characterData: true, childList: true });
      for (let frameIndex = 0; frameIndex < maxFrameCount && unchangedFrameCount < quietFrameCount; frameIndex += 1) {
        await Promise.allSettled(
          [...document.images].filter((image) => image.checkVisibility()).map((image) => image.decode()),
        );
        await new Promise(requestAnimationFrame);
        // React and `onLayout` do their work in tasks that follow the frame.
        await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 100 }));
        unchangedFrameCount += 1;
      }
      observer.disconnect();
    },
    [QUIET_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}

/**
 * Call it on a stable layout. Chromium sends no change event for a media query that a render reads before the next
 * frame, and the app would keep its palette.
 */
export async function emulateColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitForStableLayout(page);
}

/** In a browser, react-native-safe-area-context reads the insets when a CSS transition of its padding ends. */
async function emulateInsets(page, devToolsSession, insets) {
  const transition = await page.evaluateHandle(() => ({
    end: new Promise((resolve) => {
      document.addEventListener('transitionend', ({ propertyName }) => propertyName === 'padding-top' && resolve());
    }),
  }));
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await transition.evaluate(({ end }) => end);
  await waitForStableLayout(page);
}

/** Removes two effects that a phone does not have. */
function removeBrowserArtifacts(page) {
  return page.evaluate(() => {
    // Chromium rounds the width of each glyph to pixels, which spaces text unevenly.
    if (document.adoptedStyleSheets.length === 0) {
      const styleSheet = new CSSStyleSheet();
      styleSheet.insertRule('* { text-rendering: geometricPrecision }');
      document.adoptedStyleSheets = [styleSheet];
    }
    // It also scrolls a clipping container to reveal an input that receives focus while its sheet is opening.
    for (let element = document.activeElement.parentElement; element; element = element.parentElement) {
      if (getComputedStyle(element).overflowY === 'hidden') {
        element.scrollTop = 0;
      }
    }
  });
}

/** The viewport changes after the insets, because an open sheet applies a new top inset only when it is resized. */
export async function emulateScreen(page, screen) {
  if (!emulationsByPage.has(page)) {
    emulationsByPage.set(page, { devToolsSession: await page.context().newCDPSession(page), screen: null });
    await page.setViewportSize({ ...screen.viewport, height: screen.viewport.height - 1 });
  }
  const emulation = emulationsByPage.get(page);
  if (emulation.screen !== screen) {
    emulation.screen = screen;
    await emulateInsets(page, emulation.devToolsSession, screen.insets);
    await page.setViewportSize(screen.viewport);
  }
  await removeBrowserArtifacts(page);
  await waitForStableLayout(page);
}
