import { sumBy } from 'es-toolkit';

import { isStanding, type Guest, type Table } from './guests';
import type { Preference } from './preferences';

/** Changes to the seating that can be weighed, and taken back. */
export class Trial {
  private readonly laid: Table[] = [];
  private readonly cleared: Table[] = [];
  private readonly moves: { guest: Guest; from: Table | null }[] = [];

  /** Seats the guests together. That clears the tables they leave, whose other guests it returns. */
  lay(table: Table): Guest[] {
    const disturbed: Guest[] = [];
    for (const { table: left } of table) {
      if (!left) continue;
      this.cleared.push(left);
      this.move(left, null);
      disturbed.push(...left);
    }
    this.laid.push(table);
    this.move(table, table);
    return disturbed.filter(isStanding);
  }

  /** Above 0 if the seating is now better, by the first preference that tells a difference. */
  gain(preferences: Preference[]): number {
    for (const { score } of preferences) {
      const gain = sumBy(this.laid, score) - sumBy(this.cleared, score);
      if (gain !== 0) return gain;
    }
    return 0;
  }

  movedGuests(): Guest[] {
    return this.moves.map(({ guest }) => guest);
  }

  undo(): void {
    for (const { guest, from } of this.moves.reverse()) guest.table = from;
  }

  private move(guests: Guest[], table: Table | null): void {
    for (const guest of guests) {
      this.moves.push({ guest, from: guest.table });
      guest.table = table;
    }
  }
}
