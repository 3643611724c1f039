import app.daubly.widgets.model.MiniGrid
import app.daubly.widgets.model.WidgetContent
import app.daubly.widgets.model.WidgetSize
import app.daubly.widgets.model.WidgetViewport
import app.daubly.widgets.model.decodeSnapshot
import java.io.File
import java.time.OffsetDateTime
import java.util.TimeZone

private fun parseTime(text: String) = OffsetDateTime.parse(text).toInstant().toEpochMilli()

private fun readContent(
    scenario: String,
    time: String = "2027-01-10T12:00:00Z",
    timeZone: String = "UTC",
): WidgetContent {
    val text = File(System.getenv("WIDGET_CONTAINERS"), "$scenario/widget-snapshot.json").readText()
    return WidgetContent(decodeSnapshot(text), parseTime(time), TimeZone.getTimeZone(timeZone))
}

private fun assertEqual(actual: Any?, expected: Any?) = check(actual == expected) { "Expected $expected, got $actual" }

private fun runTest(name: String, body: () -> Unit) {
    println(name)
    body()
}

fun main() {
    runTest("acceptance check 9: shows the updated fraction after one reload") {
        assertEqual(readContent("before-tick").labels.count, "2")
        assertEqual(readContent("after-tick").labels.run { count + total }, "3/9")
    }
    runTest("has no card after the last one is deleted") {
        assertEqual(readContent("deleted").hasCard, false)
    }
    runTest("shows Ended one minute after the period without the app") {
        assertEqual(readContent("after-tick", "2027-02-01T00:01:00+01:00", "Europe/Berlin").labels.status, "Ended")
    }
    runTest("stays active on the last local evening") {
        assertEqual(
            readContent("after-tick", "2027-01-31T23:59:00-08:00", "America/Los_Angeles").labels.status,
            "Bingo",
        )
    }
    runTest("schedules an update at the end of the period") {
        assertEqual(
            readContent("after-tick", timeZone = "Asia/Tokyo").changesAt,
            parseTime("2027-02-01T00:00:00+09:00"),
        )
    }
    runTest("schedules no update after the period") {
        assertEqual(readContent("after-tick", "2027-03-01T00:00:00Z").changesAt, null)
    }
    runTest("changes to the default palette when a cancelled subscription ends") {
        assertEqual(readContent("cancelled").palette.bg, 0xFF35103F.toInt())
        assertEqual(readContent("cancelled", "2027-01-20T12:00:00Z").palette.bg, 0xFF14122B.toInt())
    }
    runTest("colours the squares of a complete line") {
        val content = readContent("after-tick")
        val expectedColors = List(3) { content.palette.line } + List(6) { content.palette.square }
        assertEqual(MiniGrid(content, 126f).cells.map { it.color }, expectedColors)
    }
    runTest("joins the ends of a complete line") {
        val grid = MiniGrid(readContent("after-tick"), 126f)
        assertEqual(grid.lineEnds, listOf(grid.cells[0] to grid.cells[2]))
    }
    runTest("uses the layout's own size until the launcher has measured the widget") {
        val viewport = WidgetViewport(WidgetSize.MEDIUM, 0, 0, 2f, 1_000_000)
        assertEqual(viewport.pixelWidth to viewport.pixelHeight, 676 to 316)
    }
    runTest("limits the bitmap of a very large widget") {
        val viewport = WidgetViewport(WidgetSize.SMALL, 800, 800, 3f, 1_000_000)
        assertEqual(viewport.pixelWidth * viewport.pixelHeight, 1_000_000)
    }
    runTest("refuses a newer version") {
        assertEqual(
            runCatching {
                decodeSnapshot("""{"version":99}""")
            }.exceptionOrNull()?.message,
            "Unsupported snapshot version=99",
        )
    }
    runTest("opens the version 1 fixture") {
        assertEqual(decodeSnapshot(File("test/fixtures/widget-snapshot-v1.json").readText()).doneMask, "111000000")
    }
}
