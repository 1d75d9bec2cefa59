import { createContext, type Ref, use } from 'react';
import type { View } from 'react-native';

import type { Category, City } from '@/api/generated/endpoints.schemas';

import type { EditorParams } from './editorParams';
import type { FieldName } from './fieldNames';
import type { PhotoQueue } from './photos/PhotoQueue';

/** What the parts of an open editor share, besides the form. None of it changes while typing. */
interface Editor {
  params: EditorParams;
  category: Category;
  city: City;
  photoQueue: PhotoQueue;
  getContainerRef: (name: FieldName) => Ref<View>;
  setIsDictating: (isDictating: boolean) => void;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useEditor was called outside EditorContext.');
  return editor;
}
