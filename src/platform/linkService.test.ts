import { openSettings, openURL } from "expo-linking";
import { linkService } from "./linkService";

jest.mock("expo-linking", () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

describe("linkService", () => {
  it("opens a URL unchanged", async () => {
    await linkService.openUrl("geo:0,0?q=46.948,7.447(A%20B)");
    expect(openURL).toHaveBeenCalledWith("geo:0,0?q=46.948,7.447(A%20B)");
  });

  it("rejects when no app handles the URL", async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error("No activity found"));
    await expect(linkService.openUrl("geo:0,0")).rejects.toThrow("No activity found");
  });

  it("opens the system settings", async () => {
    await linkService.openSystemSettings();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
