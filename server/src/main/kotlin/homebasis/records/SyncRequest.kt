package homebasis.records

import homebasis.http.toUuidOrNull
import java.util.UUID

/** Asks for the rows of [property] that changed after [cursor]. */
open class SyncRequest(val property: PropertyKey, cursorText: String?) {
    val userId: UUID = property.userId
    val cursor: UUID? = cursorText?.toUuidOrNull()
}

/** A [SyncRequest] that first applies the changes of [batch]. */
class Push(property: PropertyKey, val batch: Batch) : SyncRequest(property, batch.cursor) {
    val versions: List<Row> = batch.changes.filterIsInstance<ValidChange>().map(ValidChange::row)
    val hasIrreversibleDeletion: Boolean = versions.any { it.deletionRank > 0 }
}
