import { useRef, type RefCallback, type RefObject } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { View } from 'react-native';
import type { ModalLayoutRef } from '@/layouts/Modal.layout';
import { HERBICIDE_FIELDS, type SessionFields } from '@/lib/sessions/session';

/** The sections that can show an error, from top to bottom. */
const SECTIONS = [
  { name: 'plot', fields: ['plot'] },
  { name: 'weedType', fields: ['weedType'] },
  { name: 'herbicide', fields: HERBICIDE_FIELDS },
  { name: 'time', fields: ['endAt'] },
  { name: 'notes', fields: ['notes'] },
  { name: 'people', fields: ['peopleCount'] },
] as const;

type SectionName = (typeof SECTIONS)[number]['name'];

interface SectionScroll {
  layoutRef: RefObject<ModalLayoutRef | null>;
  registerSection: (name: SectionName) => RefCallback<View>;
  scrollToSection: (name: SectionName) => void;
  scrollToFirstError: (errors: FieldErrors<SessionFields>) => void;
}

export function useSectionScroll(): SectionScroll {
  const layoutRef = useRef<ModalLayoutRef>(null);
  const viewsRef = useRef<Partial<Record<SectionName, View | null>>>({});

  function registerSection(name: SectionName): RefCallback<View> {
    return (view) => {
      viewsRef.current[name] = view;
    };
  }

  function scrollToSection(name: SectionName): void {
    const view = viewsRef.current[name];
    if (view) void layoutRef.current?.scrollToView(view);
  }

  function scrollToFirstError(errors: FieldErrors<SessionFields>): void {
    const section = SECTIONS.find(({ fields }) => fields.some((field) => field in errors));
    if (section) scrollToSection(section.name);
  }

  return { layoutRef, registerSection, scrollToSection, scrollToFirstError };
}
