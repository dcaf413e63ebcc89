// Asks the browser, word by word, what a person could see. It knows nothing of how the app scrolls.

/** Runs in the page. Each text in front, and which of its words are on screen and under nothing. */
async function wordsInView() {
  const isClear = (element, { left, right, top, bottom }) =>
    [left + 1, right - 1].every((x) =>
      [top + 3, bottom - 3].every((y) => element === document.elementFromPoint(x, y)),
    );

  function look() {
    const texts = [];
    const nodes = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
    while (nodes.nextNode()) {
      const node = nodes.currentNode;
      if (!node.parentElement.checkVisibility({ opacityProperty: true })) continue;
      const clear = [...node.data.matchAll(/\S+/g)].map(({ index, 0: word }) => {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const parts = [...range.getClientRects()].filter(({ width }) => width > 2);
        return parts.length > 0 && parts.every((part) => isClear(node.parentElement, part));
      });
      texts.push([node.data, clear]);
    }
    return JSON.stringify(texts);
  }

  for (let before; ;) {
    for (let frames = 0; frames < 4; frames++) await new Promise(requestAnimationFrame);
    await new Promise((resolve) => setTimeout(resolve));
    const now = look();
    if (now === before) return JSON.parse(now);
    before = now;
  }
}

export function eyesOn(page) {
  const seen = new Map();
  return {
    /** Waits for the page to settle. Resolves to what it shows. */
    async look() {
      const texts = await page.evaluate(wordsInView);
      for (const [text, clear] of texts) {
        seen.set(
          text,
          clear.map((isClear, n) => isClear || !!seen.get(text)?.[n]),
        );
      }
      return JSON.stringify(texts);
    },
    unseenWordsOf: (text) => text.match(/\S+/g).filter((_, n) => !seen.get(text)?.[n]),
  };
}
