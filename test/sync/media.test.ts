import { randomUUID } from 'node:crypto';
import { openDraft } from '../support/openDraft';
import { getSyncState, syncInOrder } from '../support/phoneSync';
import { deliverRequest, dropRequest, replyWithStatus } from '../support/TestNetwork';
import type { TestPhone } from '../support/TestPhone';

function loadFileUri(phone: TestPhone, mediaId: string, contentType = 'image/jpeg') {
  return phone.session.media.loadFileUri({ mediaId, contentType });
}

afterEach(() => jest.useRealTimers());

describe('uploads', () => {
  async function dropLinkAfterFourOfTenPhotos() {
    const draft = await openDraft();
    const { phone, form } = draft;
    const photos = await Promise.all(
      Array.from({ length: 10 }, () => phone.addPhoto(form, 'photos')),
    );
    phone.network.interceptRequests('POST /media', ...Array(4).fill(deliverRequest), dropRequest);
    await phone.syncNow();
    return { ...draft, photos };
  }

  it('keep the form unsynced until every photo is stored', async () => {
    const { phone, form, store } = await dropLinkAfterFourOfTenPhotos();
    expect([store.tables.media.size, await getSyncState(phone, form.id)]).toEqual([4, 'local']);

    await phone.syncNow();

    expect([store.tables.media.size, await getSyncState(phone, form.id)]).toEqual([10, 'synced']);
  });

  it('that have not arrived are placeholders for a colleague', async () => {
    const { team, photos } = await dropLinkAfterFourOfTenPhotos();
    const colleague = await team.openPhone(team.colleague);

    const uris = await Promise.all(photos.map(photo => loadFileUri(colleague, photo.mediaId)));

    expect(uris.filter(uri => uri === null)).toHaveLength(6);
  });

  it('survive a move of the documents directory', async () => {
    const { phone, form, store } = await openDraft();
    const { mediaId } = await phone.addPhoto(form, 'photos');
    phone.fileStore.documentsDirectory = '/moved';

    await phone.restartApp();
    await phone.syncNow();

    expect(store.tables.media.has(mediaId)).toBe(true);
  });

  it('load from the documents directory after it has moved', async () => {
    const { team, phone, form } = await openDraft();
    const { mediaId } = await phone.addPhoto(form, 'photos');
    phone.fileStore.documentsDirectory = '/moved';

    await phone.restartApp();

    expect(await loadFileUri(phone, mediaId)).toBe(
      `file:///moved/media/${team.operator.id}/${mediaId}.jpg`,
    );
  });

  it.each([
    ['conflict', replyWithStatus(415, 'unsupported_media_type')],
    ['local', replyWithStatus(413)],
  ])('continue past a refused file, whose state is %s', async (syncState, refusal) => {
    const { phone, form, store } = await openDraft();
    const refusedPhoto = await phone.addPhoto(form, 'photos');
    const nextPhoto = await phone.addPhoto(form, 'photos');
    phone.network.interceptRequests('POST /media', refusal);

    await phone.syncNow();

    expect(await getSyncState(phone, refusedPhoto.mediaId)).toBe(syncState);
    expect([...store.tables.media.keys()]).toEqual([nextPhoto.mediaId]);
  });

  it('time out 30 s after their last progress, not after their start', async () => {
    const { phone, form } = await openDraft();
    await phone.addPhoto(form, 'photos');
    jest.useFakeTimers();
    const abortedStates: unknown[] = [];
    phone.network.interceptRequests('POST /media', (forward, config) => {
      jest.advanceTimersByTime(29_000);
      config.onUploadProgress?.({ loaded: 1, bytes: 1, lengthComputable: false });
      for (const delayMs of [29_000, 1000]) {
        jest.advanceTimersByTime(delayMs);
        abortedStates.push(config.signal?.aborted);
      }
      return dropRequest(forward, config);
    });

    await phone.syncNow();

    expect(abortedStates).toEqual([false, true]);
  });
});

describe('prefetching', () => {
  async function listPrefetchedFiles(phone: TestPhone) {
    await phone.syncNow();
    await phone.session.prefetcher.prefetchFiles();
    return phone.fileStore.listFiles(`media/${phone.session.user.id}`);
  }

  it('downloads the photo and the signature of a form that awaits its countersignature', async () => {
    const { team, phone, form, store } = await openDraft({ requiresCountersign: true });
    const lead = await team.openPhone(team.lead);
    const photo = await phone.addPhoto(form, 'photos');
    await phone.signForm(form);
    await phone.syncNow();

    expect(await listPrefetchedFiles(lead)).toEqual([
      `${store.listRecords('signatures')[0]!.mediaId}.png`,
      `${photo.mediaId}.jpg`,
    ]);
  });

  it('downloads the photos of the form behind an open action', async () => {
    const { team, phone, form } = await openDraft();
    const photo = await phone.addPhoto(form, 'photos');
    await phone.saveAnswers(form, { seal: 'no' });
    await phone.signForm(form);
    await phone.syncNow();

    expect(await listPrefetchedFiles(await team.openPhone(team.lead))).toEqual([
      `${photo.mediaId}.jpg`,
    ]);
  });

  it('leaves out the files of a closed form', async () => {
    const { team, phone, form } = await openDraft();
    await phone.addPhoto(form, 'photos');
    await phone.signForm(form);
    await phone.syncNow();

    expect(await listPrefetchedFiles(await team.openPhone(team.lead))).toEqual([]);
  });

  it("downloads the organisation's logo", async () => {
    const { team, phone } = await openDraft();
    const logoMediaId = team.server.storeMedia(null, new Blob(['logo']));

    team.server.updateOrganisation({ logoMediaId });

    expect(await listPrefetchedFiles(phone)).toEqual([`${logoMediaId}.png`]);
  });

  it('downloads project documents', async () => {
    const { team, phone, store } = await openDraft();
    const projectId = team.project.id;
    const mediaId = team.server.storeMedia(projectId, new Blob(['%PDF']));
    const file = { mediaId, contentType: 'application/pdf', byteCount: 4 };

    store.saveRecords({
      documents: [
        {
          ...file,
          id: randomUUID(),
          projectId,
          title: 'Manual',
          revision: 1,
          publishedAt: store.getNow(),
        },
      ],
    });

    expect(await listPrefetchedFiles(phone)).toEqual([`${mediaId}.pdf`]);
  });

  it('continues past a file that the server fails to read', async () => {
    const { team, phone, form } = await openDraft();
    const lead = await team.openPhone(team.lead);
    const unreadablePhoto = await phone.addPhoto(form, 'photos');
    const photo = await phone.addPhoto(form, 'photos');
    await phone.syncNow();
    const failure = replyWithStatus(500, 'internal_error');
    lead.network.interceptRequests(`GET /media/${unreadablePhoto.mediaId}`, failure, failure);

    expect(await listPrefetchedFiles(lead)).toEqual([`${photo.mediaId}.jpg`]);
  });

  it('tries again for a photo that was still uploading', async () => {
    const { team, phone, form } = await openDraft();
    const photo = await phone.addPhoto(form, 'photos');
    phone.network.interceptRequests('POST /media', dropRequest);
    await phone.syncNow();
    const lead = await team.openPhone(team.lead);
    expect(await listPrefetchedFiles(lead)).toEqual([]);

    await syncInOrder(phone, lead);

    expect(await listPrefetchedFiles(lead)).toEqual([`${photo.mediaId}.jpg`]);
  });
});
