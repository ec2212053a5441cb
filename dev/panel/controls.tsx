import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { handset, live, presence } from '../standins/browserPhone';
import type { HandsetState } from '../standins/handset';

type NameOf<Value> = {
  [Name in keyof HandsetState]: HandsetState[Name] extends Value ? Name : never;
}[keyof HandsetState];

/** Tells the app, as a return from the phone's settings would. */
function change(settings: Partial<HandsetState>): void {
  handset.setState(settings);
  presence.send(live.getState().present);
}

export function Switch({
  name,
  label,
}: {
  readonly name: NameOf<boolean>;
  readonly label: string;
}): ReactNode {
  const on = useStore(handset, (state) => state[name]);
  return (
    <label>
      <input type="checkbox" checked={on} onChange={() => change({ [name]: !on })} />
      {label}
    </label>
  );
}

interface ChoiceProps<Name extends NameOf<string>> {
  readonly name: Name;
  readonly label: string;
  readonly options: readonly HandsetState[Name][];
}

export function Choice<Name extends NameOf<string>>({
  name,
  label,
  options,
}: ChoiceProps<Name>): ReactNode {
  const value = useStore(handset, (state) => state[name]);
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => change({ [name]: target.value })}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function Section({
  title,
  children,
}: {
  readonly title: string;
  readonly children: ReactNode;
}): ReactNode {
  return (
    <section>
      <h3>{title}</h3>
      {children}
    </section>
  );
}
