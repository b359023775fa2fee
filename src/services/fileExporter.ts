export interface ExportedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileExporter {
  /** Opens the system's share sheet, from which the user saves or sends the file. */
  exportFile(file: ExportedFile): Promise<void>;
}
