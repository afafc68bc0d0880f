/** Runs `work` once the next frame has been drawn. */
export const afterFrame = (work) => void globalThis.requestAnimationFrame(() => setTimeout(work));
