const POINTS_PER_STEP = 9;
/** Space is near the thumb's edge of the screen, so a thumb that rests there keeps the cursor going. */
const EDGE = 14;
const EDGE_DELAY_MS = 300;
const EDGE_REPEAT_MS = 70;

/** A sideways slide from space, counted in steps of the cursor. */
export class CursorSlide {
  wakeAt = Infinity;
  private edge = 0;

  constructor(
    private x: number,
    private readonly panelWidth: number,
  ) {}

  stepsTo(x: number, now: number): number {
    const onPanel = Math.max(0, Math.min(this.panelWidth, x));
    const edge = onPanel < EDGE ? -1 : onPanel > this.panelWidth - EDGE ? 1 : 0;
    if (edge !== this.edge) this.wakeAt = edge === 0 ? Infinity : now + EDGE_DELAY_MS;
    this.edge = edge;
    const steps = Math.trunc((onPanel - this.x) / POINTS_PER_STEP);
    this.x += steps * POINTS_PER_STEP;
    return steps;
  }

  stepsAtEdge(now: number): number {
    if (now < this.wakeAt) return 0;
    this.wakeAt = now + EDGE_REPEAT_MS;
    return this.edge;
  }
}
