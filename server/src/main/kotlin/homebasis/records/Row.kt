package homebasis.records

import com.fasterxml.jackson.databind.node.ObjectNode
import java.time.Instant
import java.time.format.DateTimeFormatterBuilder
import java.util.UUID

private val VERSION_FIELDS = setOf("changeId", "replaces", "updatedAt")
private val INSTANT_FORMAT = DateTimeFormatterBuilder().appendInstant(3).toFormatter()

/** Always with milliseconds, so that instants compare as text. */
fun getServerTime(): String = INSTANT_FORMAT.format(Instant.now())

/** One user's property. Two users may use the same property id. */
data class PropertyKey(val userId: UUID, val propertyId: UUID)

data class RowKey(val table: Table, val id: UUID)

/** One version of a row, already validated. */
class Row(val table: Table, val fields: ObjectNode) {
    val id: UUID = getUuid("id")
    val key: RowKey = RowKey(table, id)
    val changeId: UUID = getUuid("changeId")
    val replaces: UUID? = fields["replaces"].textValue()?.let(UUID::fromString)
    val updatedAt: String = fields["updatedAt"].textValue()
    val deleted: Boolean = fields["deleted"].booleanValue()
    val erased: Boolean = fields.has("erased")

    /**
     * Takes precedence over `updatedAt`. Erasing a row, deleting a document and closing a conflict are irreversible.
     */
    val deletionRank: Int = when {
        erased -> 2
        deleted && (table == Table.DOCUMENTS || table == Table.CONFLICTS) -> 1
        else -> 0
    }

    val documentBytes: Long get() = if (table == Table.DOCUMENTS && !deleted) fields["sizeBytes"].longValue() else 0

    fun getUuid(field: String): UUID = UUID.fromString(fields[field].textValue())

    // Ids compare as text, as they do in the app. UUID's own order is signed.
    fun winsOver(other: Row): Boolean =
        compareValuesBy(this, other, Row::deletionRank, Row::updatedAt, { "${it.changeId}" }) > 0

    fun hasSameContent(other: ObjectNode): Boolean = fields.size() == other.size() &&
        fields.properties().all { (name, value) -> name in VERSION_FIELDS || value == other[name] }

    /** A server-generated next version with `deleted` set. */
    fun toTombstone(): Row = Row(
        table,
        fields.deepCopy()
            .put("changeId", "${UUID.randomUUID()}")
            .put("replaces", "$changeId")
            .put("updatedAt", maxOf(getServerTime(), updatedAt))
            .put("deleted", true),
    )
}
