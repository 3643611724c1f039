import { FakeCloud } from '../../fakes/FakeCloudDirectory';

/** One device's copy of the cloud, with the names of the files that are newer on the server. */
export class Replica extends FakeCloud {
    staleNames = new Set<string>();
}

/** A server and a replica per device. A write reaches the other replicas only when the schedule delivers it. */
export class SimulatedCloud {
    serverFiles = new Map<string, Uint8Array>();
    replicas: Replica[] = [];

    createReplica() {
        const replica = new Replica();
        this.replicas.push(replica);
        return replica;
    }

    /** Copies the state of the file `name` in `source`, present or deleted, to the server. */
    uploadFile(source: Replica, name: string) {
        const file = source.files.get(name);
        if (file) this.serverFiles.set(name, file.bytes);
        else this.serverFiles.delete(name);
        this.replicas.forEach((replica) => replica.staleNames.add(name));
        source.staleNames.delete(name);
    }

    deliverFile(replica: Replica, name: string) {
        const bytes = this.serverFiles.get(name);
        replica.staleNames.delete(name);
        if (bytes) {
            replica.putFile(name, bytes);
        } else {
            replica.files.delete(name);
            replica.emitChange();
        }
    }

    /** Delivers the first `percent` of a file. The rest follows with a later delivery. */
    deliverTruncatedFile(replica: Replica, name: string, percent: number) {
        const bytes = this.serverFiles.get(name);
        if (bytes) replica.putFile(name, bytes.slice(0, Math.floor((bytes.length * percent) / 100)));
    }

    deliverAllFiles(replica: Replica) {
        [...replica.staleNames].forEach((name) => this.deliverFile(replica, name));
    }
}
