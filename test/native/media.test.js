import { execFileSync } from "node:child_process";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { Image } from "react-native";
import { Video } from "react-native-compressor";
import { Provider } from "react-redux";
import { MAX_FILE_BYTES } from "../../common/media";
import { uploadMedia } from "../../src/api/media";
import AttachButton from "../../src/components/media/AttachButton";
import AttachmentList from "../../src/components/media/AttachmentList";
import LocalFileList from "../../src/components/media/LocalFileList";
import ToastHost from "../../src/components/ToastHost";
import { getFileStore } from "../../src/libs/media/fileStore";
import { fetchImageDataUri, fetchLocalCopy } from "../../src/libs/media/localCopy";
import { queryClient } from "../../src/libs/queryClient";
import { signOut } from "../../src/libs/session";
import { uploadProgressed } from "../../src/redux/slice/outboxSlice";
import { store } from "../../src/redux/store";
import { createUser, expectText, pressButton, queryRows, renderApp } from "./support/app";
import {
  createDeviceFile,
  PDF_CONTENT,
  PNG_CONTENT,
  readDeviceFile,
  stubDocumentPicker,
  stubPhotoPicker,
  uploadFile,
} from "./support/deviceFiles";

const RTF_CONTENT = "{\\rtf1 Letter}";
// Jest would resolve the browser build of the video builder's muxer.
const VIDEO_CONTENT = execFileSync(process.execPath, [
  "--input-type=module",
  "--eval",
  'import { createVideo } from "./dev/files/video.js"; process.stdout.write(await createVideo());',
]);

const Stack = createNativeStackNavigator();
let user;

beforeEach(async () => {
  user = await createUser();
  await renderApp({ user });
  screen.unmount();
});

function renderScreen(element) {
  render(
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Test">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
        <ToastHost />
      </QueryClientProvider>
    </Provider>,
  );
}

async function openSource(sourceLabel) {
  const onFiles = jest.fn();
  renderScreen(<AttachButton isMultiple onFiles={onFiles} />);
  await pressButton("Attach files");
  await pressButton(sourceLabel);
  return onFiles;
}

async function waitForFiles(onFiles) {
  await waitFor(() => expect(onFiles).toHaveBeenCalled());
  return onFiles.mock.lastCall[0];
}

const pickFiles = async (sourceLabel) => waitForFiles(await openSource(sourceLabel));

function stubOversizedFile(name, content) {
  const { uri } = createDeviceFile(name, content);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name, uri, size: MAX_FILE_BYTES + 1 }] });
}

async function renderAttachment(name, content) {
  const file = await uploadFile(user, name, content);
  renderScreen(<AttachmentList files={[file]} />);
  return file;
}

function revokeAccess(file) {
  return queryRows("UPDATE media_files SET was_attached = true WHERE id = $1", [file.id]);
}

describe("picking", () => {
  test("a queued file uploads under its name after the picker's copy is deleted", async () => {
    stubDocumentPicker([{ name: "Prüfplan Łódź.pdf", content: PDF_CONTENT }]);
    const [file] = await pickFiles("Choose a file");
    const fileStore = getFileStore("outbox", store.getState().session);
    const savedFile = await fileStore.save(file);
    new File(file.uri).delete();
    const storedFile = await uploadMedia(await fileStore.load(savedFile));
    expect(storedFile).toMatchObject({ id: file.id, name: "Prüfplan Łódź.pdf" });
  });

  test("a refused type is named, and the other files are added", async () => {
    stubDocumentPicker([
      { name: "setup.exe", content: "MZ" },
      { name: "plan.pdf", content: PDF_CONTENT },
    ]);
    const files = await pickFiles("Choose a file");
    expect(files.map((file) => file.name)).toEqual(["plan.pdf"]);
    await expectText("setup.exe");
    expect(screen.getByText("File type not supported")).toBeOnTheScreen();
  });

  test("a document over 100 MB is refused before upload", async () => {
    stubOversizedFile("plan.pdf", PDF_CONTENT);
    await openSource("Choose a file");
    await expectText("This file is larger than 100 MB");
  });

  test("the size limit applies to a video after compression", async () => {
    stubOversizedFile("tour.mov", VIDEO_CONTENT);
    const [file] = await pickFiles("Choose a file");
    expect(file.sizeBytes).toBe(VIDEO_CONTENT.length);
  });

  test("a HEIC photo becomes a JPEG of five megapixels", async () => {
    stubPhotoPicker([{ name: "IMG_0001.HEIC", content: PNG_CONTENT }]);
    const [file] = await pickFiles("Choose from photos");
    const context = ImageManipulator.manipulate.mock.results.at(-1).value;
    expect(context.resize).toHaveBeenCalledWith({ width: 2560, height: 1920 });
    expect(file).toMatchObject({ name: "IMG_0001.jpg", mimeType: "image/jpeg" });
  });

  test("a MOV clip uploads as an MP4 with a poster", async () => {
    stubPhotoPicker([{ name: "IMG_0002.MOV", content: VIDEO_CONTENT }]);
    const [file] = await pickFiles("Choose from photos");
    expect(await uploadMedia(file)).toMatchObject({ name: "IMG_0002.mp4", hasThumbnail: true });
  });

  test("a running compression can be cancelled", async () => {
    Video.compress.mockImplementationOnce((uri, { getCancellationId }, onProgress) => {
      getCancellationId("compression-1");
      onProgress(0.4);
      return new Promise(() => {});
    });
    stubPhotoPicker([{ name: "tour.mov", content: VIDEO_CONTENT }]);
    await openSource("Choose from photos");
    expect(await screen.findByLabelText("Compressing video")).toHaveAccessibilityValue({ now: 40 });
    await pressButton("Cancel");
    expect(Video.cancelCompression).toHaveBeenCalledWith("compression-1");
  });

  test("with photo access declined, a file can still be chosen", async () => {
    launchImageLibraryAsync.mockRejectedValueOnce({ code: "ERR_USER_REJECTED_PERMISSIONS" });
    const onFiles = await openSource("Choose from photos");
    await screen.findByText(/You can still choose a file/);
    stubDocumentPicker([{ name: "photo.png", content: PNG_CONTENT }]);
    await pressButton("Choose a file");
    expect(await waitForFiles(onFiles)).toHaveLength(1);
  });

  test("with camera access declined, the system settings are offered", async () => {
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await openSource("Take a photo");
    expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  });

  test("a queued file shows its upload progress", async () => {
    const file = { id: "file-1", name: "plan.pdf", mimeType: "application/pdf", sizeBytes: 2048 };
    store.dispatch(uploadProgressed({ fileId: file.id, fraction: 0.25 }));
    renderScreen(<LocalFileList files={[file]} />);
    expect(await screen.findByLabelText("Uploading plan.pdf")).toHaveAccessibilityValue({
      now: 25,
    });
  });
});

describe("viewing", () => {
  test("a video plays from a local file, and only after a press", async () => {
    await renderAttachment("tour.mp4", VIDEO_CONTENT);
    expect(screen.queryByLabelText("tour.mp4")).toBeNull();
    await pressButton("Play tour.mp4");
    const getPlayer = () => screen.getByLabelText("tour.mp4").props.player;
    await waitFor(() => expect(getPlayer().play).toHaveBeenCalled());
    expect(readDeviceFile(getPlayer().source).equals(VIDEO_CONTENT)).toBe(true);
  });

  async function openPdfView() {
    await renderAttachment("plan.pdf", PDF_CONTENT);
    await pressButton(/^Open plan\.pdf/);
    return waitFor(() => screen.UNSAFE_getByProps({ trustAllCerts: false }));
  }

  test("the PDF view reads a local file", async () => {
    const pdfView = await openPdfView();
    expect(readDeviceFile(pdfView.props.source.uri).toString()).toBe(PDF_CONTENT);
  });

  test("a PDF that cannot be rendered offers its download", async () => {
    fireEvent(await openPdfView(), "error", new Error("Password required"));
    await expectText("This file has no preview");
  });

  test("a text file shows its content", async () => {
    await renderAttachment("notes.txt", "Frühschicht ab 6 Uhr");
    await pressButton(/^Open notes\.txt/);
    await expectText("Frühschicht ab 6 Uhr");
  });

  test("the image viewer reads a local file", async () => {
    const getSize = jest.spyOn(Image, "getSizeWithHeaders").mockImplementation(() => {});
    await renderAttachment("photo.png", PNG_CONTENT);
    await pressButton("Open photo.png");
    await waitFor(() => expect(getSize).toHaveBeenCalled());
    expect(readDeviceFile(getSize.mock.lastCall[0]).equals(PNG_CONTENT)).toBe(true);
  });

  test("a file without a preview goes to the share sheet under its name", async () => {
    await renderAttachment("Brief Łódź.rtf", RTF_CONTENT);
    await pressButton(/^Download Brief Łódź\.rtf/);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    expect(new File(shareAsync.mock.lastCall[0]).name).toBe("Brief Łódź.rtf");
  });

  test("a refused download shows the server's reason", async () => {
    await revokeAccess(await renderAttachment("letter.rtf", RTF_CONTENT));
    await pressButton(/^Download letter\.rtf/);
    await expectText("This item is not available");
  });
});

describe("local copies", () => {
  test("a web view gets an image as a data URI", async () => {
    const { id } = await uploadFile(user, "photo.png", PNG_CONTENT);
    expect(await fetchImageDataUri(id)).toMatch(/^data:image\/webp;base64,UklGR/);
  });

  test("a copy is not reused after access is lost", async () => {
    const file = await uploadFile(user, "plan.pdf", PDF_CONTENT);
    await fetchLocalCopy(file);
    await revokeAccess(file);
    await expect(fetchLocalCopy(file)).rejects.toMatchObject({ code: "not_found" });
  });

  test("signing out deletes the copies", async () => {
    const uri = await fetchLocalCopy(await uploadFile(user, "plan.pdf", PDF_CONTENT));
    await signOut();
    expect(new File(uri).exists).toBe(false);
  });
});
