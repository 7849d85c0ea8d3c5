import { pick } from 'es-toolkit';
import { z } from 'zod';
import { createStore, useStore } from 'zustand';

import { kindSchema, slotSettingsSchema, type Kind, type SlotSettings } from '@/core/model/slot';
import { defaultSettings } from '@/core/slots/draft';
import { useIsSmallCompany } from '@/domains/company/useIsSmallCompany';
import { reportError } from '@/domains/diagnostics/reportError';
import { perAccount } from '@/domains/session/account';
import { useMember } from '@/domains/session/member';

const REMEMBERED_CHOICES = ['waitsForNew', 'onlyNew', 'smallestGroup'] as const;

const habitsSchema = z.object({
  /** Only what the member chose, so that a default can still change. */
  choices: z
    .object({
      waitsForNew: z.boolean(),
      onlyNew: z.boolean(),
      smallestGroup: slotSettingsSchema.shape.smallestGroup.unwrap(),
    })
    .partial(),
  lastPosted: z.partialRecord(kindSchema, slotSettingsSchema),
});
type Habits = z.infer<typeof habitsSchema>;

const useHabits = perAccount(({ storage }) => {
  const stored = storage.value('slotHabits', habitsSchema);
  const store = createStore<Habits>(() => ({ choices: {}, lastPosted: {} }));

  async function restore() {
    // The one choice that format 1 kept.
    const waitsForNew = await storage.value('waitsForNew', z.boolean()).read();
    const earlier = waitsForNew === undefined ? {} : { choices: { waitsForNew } };
    store.setState((await stored.read()) ?? earlier);
  }
  restore().catch(reportError);

  function remember(posted: SlotSettings, changes: Partial<SlotSettings>) {
    store.setState(({ choices, lastPosted }) => ({
      choices: { ...choices, ...pick(changes, REMEMBERED_CHOICES) },
      lastPosted: { ...lastPosted, [posted.kind]: posted },
    }));
    stored.write(store.getState()).catch(reportError);
  }

  return { store, remember };
});

export function useUsualSettings() {
  const { store, remember } = useHabits();
  const { choices, lastPosted } = useStore(store);
  const member = useMember();
  const isSmallCompany = useIsSmallCompany() ?? false;
  const defaultsFor = (kind: Kind) => ({
    ...defaultSettings(member, isSmallCompany, kind),
    ...choices,
  });

  return {
    /** What the editor opens with. */
    defaults: defaultsFor('lunch'),
    usualFor: (kind: Kind) => lastPosted[kind] ?? defaultsFor(kind),
    remember,
  };
}
