/** An in-memory expo-file-system that refuses what the real one does: missing parents, sources and overwrites. */
export const files = new Map<string, Uint8Array>();
const directories = new Set<string>();

const joinUri = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
const getParentUri = (uri) => uri.slice(0, uri.lastIndexOf('/'));

function requireParent(uri) {
    if (!directories.has(getParentUri(uri))) throw new Error(`The parent directory of ${uri} does not exist`);
}

export class File {
    uri: string;

    constructor(...parts) {
        this.uri = joinUri(parts);
    }

    get name() {
        return this.uri.split('/').at(-1);
    }

    get exists() {
        return files.has(this.uri);
    }

    async bytes() {
        if (!this.exists) throw new Error(`${this.uri} does not exist`);
        return files.get(this.uri);
    }

    write(bytes) {
        requireParent(this.uri);
        files.set(this.uri, bytes);
    }

    delete() {
        if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }

    async copy(destination, { overwrite = false } = {}) {
        if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
        destination.write(await this.bytes());
    }

    async move(destination, options) {
        await this.copy(destination, options);
        this.delete();
        this.uri = destination.uri;
    }
}

export class Directory {
    uri: string;

    constructor(...parts) {
        this.uri = joinUri(parts);
    }

    get exists() {
        return directories.has(this.uri);
    }

    create({ idempotent = false } = {}) {
        if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
        directories.add(this.uri);
    }

    list() {
        if (!this.exists) throw new Error(`${this.uri} does not exist`);
        return [...files.keys()].filter((uri) => getParentUri(uri) === this.uri).map((uri) => new File(uri));
    }

    delete() {
        this.list().forEach((file) => file.delete());
        directories.delete(this.uri);
    }
}

export const Paths = { document: new Directory(''), cache: new Directory('') };

/** Moves every file to a new container, as an iOS app update does. */
export function moveContainer(containerUri) {
    const rebaseUri = (uri) => uri.replace(/^file:\/\/\/[^/]+/, containerUri);
    const [oldFiles, oldDirectories] = [[...files], [...directories]];
    files.clear();
    directories.clear();
    oldFiles.forEach(([uri, bytes]) => files.set(rebaseUri(uri), bytes));
    oldDirectories.forEach((uri) => directories.add(rebaseUri(uri)));
    Paths.document = new Directory(containerUri, 'Documents');
    Paths.cache = new Directory(containerUri, 'Caches');
    Object.values(Paths).forEach((directory) => directory.create({ idempotent: true }));
}

export function resetFileSystem() {
    files.clear();
    directories.clear();
    moveContainer('file:///container');
}
