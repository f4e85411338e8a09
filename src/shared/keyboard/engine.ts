import { Suggester } from '@/shared/suggestions/suggester';
import { Shadow } from './editing/shadow';
import type { HostEvent, HostRequest, Message, Reply } from './protocol';
import { Painter } from './scene/painter';
import type { View } from './scene/view';
import { Suggesting } from './suggesting';
import { Typing } from './typing';

/** All that lasts only while the keyboard is on one field. */
interface Visit {
  shadow: Shadow;
  suggesting: Suggesting;
  typing: Typing;
  painter: Painter;
}

/** Between two stretches of the model's check, which goes on only while nothing else does. */
const VERIFY_MS = 30;

/** The whole keyboard: events in; edits, scene and requests out. It has no clock, timer or I/O of its own. */
export class Engine {
  private readonly suggester: Suggester;
  private readonly requests: HostRequest[] = [];
  private visit?: Visit;
  private checks = 0;

  /** `model` is read in place and never written. With none, or a damaged one, typing goes on without it. */
  constructor(model: Uint8Array) {
    this.suggester = new Suggester(model, (message) => this.requests.push({ type: 'problem', message }));
  }

  /** What is on show, or undefined while the keyboard is closed. */
  get view(): View | undefined {
    if (!this.visit) return undefined;
    const { typing, suggesting } = this.visit;
    const { board, shift, settings, surroundings, traits, isReturnDisabled, touches } = typing;
    return {
      board,
      shift,
      settings,
      traits,
      isReturnDisabled,
      dark: surroundings.dark,
      slots: suggesting.slots,
      held: touches.held,
    };
  }

  handle({ event, time, text }: Message): Reply {
    if (event.type === 'lexicon') this.suggester.lexicon.set(event.entries);
    if (event.type === 'open' || event.type === 'close') {
      this.suggester.forget();
      this.visit = event.type === 'open' ? this.startVisit(event, new Shadow(text)) : undefined;
    }
    if (!this.visit) return { edits: [], requests: this.requests.splice(0), wakeAt: null };

    const { shadow, suggesting, typing, painter } = this.visit;
    const { version } = shadow;
    if (event.type === 'fieldChanged') shadow.doubt(event.settled, time);
    shadow.observe(text, time);
    if (shadow.version !== version) typing.loseTrack();
    if (shadow.version !== version || ['open', 'touch', 'activate'].includes(event.type)) suggesting.noteActivity(time);

    // What fell due before this event comes first, in case the host's timer was slow.
    typing.touches.advance(time);
    typing.refreshRail();
    this.dispatch(event, time, this.visit);
    typing.touches.advance(time);
    typing.refreshRail(event.type === 'lexicon');

    const idleAt = typing.touches.isIdle ? this.workIfQuiet(time, this.visit) : Infinity;
    const wakeAt = Math.min(idleAt, shadow.wakeAt, typing.touches.wakeAt);
    return {
      edits: shadow.takeEdits(),
      scene: painter.paint(this.view!),
      requests: this.requests.splice(0),
      wakeAt: wakeAt < Infinity ? wakeAt : null,
    };
  }

  private startVisit({ settings, surroundings, traits }: Extract<HostEvent, { type: 'open' }>, shadow: Shadow): Visit {
    const suggesting = new Suggesting(this.suggester, () => ++this.checks);
    const typing = new Typing(
      shadow,
      suggesting,
      (request) => this.requests.push(request),
      settings,
      surroundings,
      traits,
    );
    return { shadow, suggesting, typing, painter: new Painter() };
  }

  private dispatch(event: HostEvent, now: number, { shadow, suggesting, typing }: Visit): void {
    const { touches } = typing;
    const land = (id: number, point: { x: number; y: number }): void => {
      const landed = touches.down(id, point, { slots: suggesting.offered(now), textVersion: shadow.version }, now);
      if (landed && typing.settings.keySound) this.requests.push({ type: 'click' });
    };
    switch (event.type) {
      case 'touch': {
        const point = { x: event.x, y: event.y };
        if (event.phase === 'down') return land(event.id, point);
        return event.phase === 'cancel' ? touches.cancel(event.id) : touches[event.phase](event.id, point, now);
      }
      case 'activate': {
        const key = typing.board.keys.find(({ def }) => def.id === event.key);
        if (!key) return;
        // No finger has this id.
        land(-1, key.center);
        return touches.up(-1, key.center, now);
      }
      case 'surroundings':
        return typing.rearrange(typing.settings, event.surroundings);
      case 'settings':
        return typing.rearrange(event.settings, typing.surroundings);
      case 'fieldChanged':
        return typing.setTraits(event.traits);
      case 'checked':
        return suggesting.takeAnswer(event.id, event, now);
    }
  }

  /** Does what waits for a pause in typing, and returns when to look again. */
  private workIfQuiet(now: number, { suggesting, typing }: Visit): number {
    if (this.suggester.needsVerifying && now >= suggesting.quietAt && !this.suggester.verifyMore())
      typing.refreshRail(true);
    const check = suggesting.dueCheck(now);
    if (check) this.requests.push(check);
    const verifyAt = this.suggester.needsVerifying ? Math.max(suggesting.quietAt, now + VERIFY_MS) : Infinity;
    return Math.min(suggesting.wakeAt, verifyAt);
  }
}
