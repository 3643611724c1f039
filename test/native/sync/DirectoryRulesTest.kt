import expo.modules.documentdirectory.DirectoryEntry
import expo.modules.documentdirectory.DirectoryException
import expo.modules.documentdirectory.classifyError
import expo.modules.documentdirectory.readBoundedStream
import java.io.FileNotFoundException
import java.io.IOException

private val TESTS: Map<String, () -> Boolean> =
    mapOf(
        "the version joins the modification time and the size" to {
            DirectoryEntry("id", "card.json", 1000, 12).getVersion(listedAt = 5000) == "1000-12"
        },
        "a file without a modification time has a new version in every listing" to {
            val entry = DirectoryEntry("id", "card.json", null, 12)
            entry.getVersion(listedAt = 1) != entry.getVersion(listedAt = 2)
        },
        "a revoked permission means accessLost" to { classifyError(SecurityException()) == "accessLost" },
        "a full disk means storageFull" to {
            classifyError(IOException(Exception("write failed: ENOSPC (No space left on device)"))) == "storageFull"
        },
        "a directory failure keeps its code" to { classifyError(DirectoryException("noDirectory")) == "noDirectory" },
        "a missing file concerns only that file" to { classifyError(FileNotFoundException()) == null },
        "a stream at the size limit is read whole" to {
            val bytes = ByteArray(200_000) { it.toByte() }
            readBoundedStream(bytes.inputStream(), bytes.size).contentEquals(bytes)
        },
        "a stream over the size limit is refused" to {
            runCatching { readBoundedStream(ByteArray(9).inputStream(), 8) }.exceptionOrNull() is IOException
        },
    )

fun main() {
    for ((title, test) in TESTS) check(test()) { "Failed: $title" }
    println("${TESTS.size} tests passed")
}
