import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { shareService } from "./shareService";

const mockTextByUri = new Map<string, string>();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((directory: string, fileName: string) => {
    const uri = `${directory}/${fileName}`;
    return {
      uri,
      create(options?: { overwrite: boolean }) {
        if (mockTextByUri.has(uri) && !options?.overwrite) throw new Error(`${uri} exists`);
      },
      write: (text: string) => mockTextByUri.set(uri, text),
    };
  }),
}));

const FILE = { fileName: "a.json", mimeType: "application/json", uti: "public.json", text: "[]" };

describe("shareService", () => {
  it("resolves when the text share sheet is dismissed", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });
    await expect(shareService.shareText("Bello & Co")).resolves.toBeUndefined();
    expect(share).toHaveBeenCalledWith({ message: "Bello & Co" });
  });

  it("shares a file from the cache directory with its types", async () => {
    await shareService.shareFile(FILE);
    expect(shareAsync).toHaveBeenLastCalledWith("file:///cache/a.json", {
      mimeType: "application/json",
      UTI: "public.json",
    });
  });

  it("replaces an earlier file of the same name", async () => {
    await shareService.shareFile(FILE);
    await shareService.shareFile({ ...FILE, text: "[1]" });
    expect(mockTextByUri.get("file:///cache/a.json")).toBe("[1]");
  });

  it("rejects when the share sheet fails", async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error("Sharing failed"));
    await expect(shareService.shareFile(FILE)).rejects.toThrow("Sharing failed");
  });
});
