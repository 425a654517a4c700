export type LoadRoutes = {
  NewLoad: undefined;
  EditLoad: { loadId: string };
  LoadDetail: { loadId: string };
  PhotoViewer: { photoPaths: string[]; initialIndex: number };
};
