package homebasis.support

import com.fasterxml.jackson.databind.JsonNode
import com.fasterxml.jackson.databind.node.ObjectNode
import java.io.File
import java.security.MessageDigest
import java.time.Instant
import java.time.format.DateTimeFormatterBuilder
import java.util.HexFormat
import java.util.UUID
import kotlin.random.Random

val ROW_EXAMPLES: JsonNode = mapper.readTree(File("../test/fixtures/row-examples.json"))

private val INSTANT_FORMAT = DateTimeFormatterBuilder().appendInstant(3).toFormatter()

fun generateId() = "${UUID.randomUUID()}"

data class TestRow(val table: String, val fields: ObjectNode) {
    val id get() = fields.getText("id")
    val changeId get() = fields.getText("changeId")

    /** Values are reparsed, so that numbers have the same node types as in a response. */
    fun withFields(vararg overrides: Pair<String, Any?>): TestRow {
        val parsed = mapper.readTree(mapper.writeValueAsString(mapOf(*overrides))) as ObjectNode
        return copy(fields = fields.deepCopy().setAll(parsed))
    }

    /** A version that replaces this one, stamped [delaySeconds] after it. */
    fun createEdit(vararg overrides: Pair<String, Any?>, delaySeconds: Long = 1): TestRow {
        val updatedAt = INSTANT_FORMAT.format(Instant.parse(fields.getText("updatedAt")).plusSeconds(delaySeconds))
        return withFields("changeId" to generateId(), "replaces" to changeId, "updatedAt" to updatedAt, *overrides)
    }

    /** The version that "Delete forever" sends. */
    fun createErasure() = buildRow("erased", "id" to id, "replaces" to changeId).copy(table = table)
}

/** The base row of [table] in row-examples.json, with new ids. */
fun buildRow(table: String, vararg overrides: Pair<String, Any?>) =
    TestRow(table, ROW_EXAMPLES["baseRows"][table] as ObjectNode)
        .withFields("id" to generateId(), "changeId" to generateId(), *overrides)

fun buildFile(sizeBytes: Int = 1_000, header: String = "%PDF-1.7") =
    header.toByteArray(Charsets.ISO_8859_1).copyInto(Random(sizeBytes).nextBytes(sizeBytes))

fun computeSha256(bytes: ByteArray): String =
    HexFormat.of().formatHex(MessageDigest.getInstance("SHA-256").digest(bytes))
