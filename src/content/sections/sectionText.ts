export interface SectionText {
  id: string;
  title: string;
  summary: string;
  /** A prompt's name is part of the id that list items store, so it never changes. */
  prompts: Record<string, [question: string, reflection: string]>;
}
