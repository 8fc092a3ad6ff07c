package homebasis.records

import homebasis.accounts.tryLockUsers
import homebasis.accounts.withAccountLock
import homebasis.database.Database
import homebasis.database.shortenNetworkTimeout
import homebasis.files.FileRemovals
import homebasis.http.ApiException
import homebasis.http.ResponseBodies
import homebasis.http.json
import io.micronaut.http.HttpStatus
import jakarta.inject.Singleton
import org.jdbi.v3.core.Handle
import java.util.UUID

private const val MAX_REVISIONS_BEHIND = 8

class UnknownPropertyException :
    ApiException(HttpStatus.NOT_FOUND, "unknown_property", "The server has no such property.")

/** The transactions of pulls and pushes. Their `bodies` must be sent only after the function returns. */
@Singleton
class PropertySync(
    private val database: Database,
    private val pushProcessor: PushProcessor,
    private val missingFiles: MissingFiles,
    private val fileRemovals: FileRemovals,
) {
    fun pullRows(request: SyncRequest, bodies: ResponseBodies) {
        val propertiesWithLostFiles = database.inSnapshot { handle ->
            val positions = handle.findSyncPositions(listOf(request))
            if (positions.isEmpty()) throw UnknownPropertyException()
            writeResponses(handle, listOf(request), positions, emptyMap(), bodies)
        }
        propertiesWithLostFiles.forEach(missingFiles::recordLostFiles)
    }

    fun pushAlone(push: Push, bodies: ResponseBodies) {
        val (results, propertiesWithLostFiles) = database.withAccountLock(push.userId) { handle ->
            val results = pushProcessor.applyPushes(handle, listOf(push))
            results to writeResponses(handle, listOf(push), handle.findSyncPositions(listOf(push)), results, bodies)
        }
        if (results.getValue(push.userId).hasFileRemovals) fileRemovals.processRemovals(push.userId)
        propertiesWithLostFiles.forEach(missingFiles::recordLostFiles)
    }

    /**
     * Commits pushes of different users in one transaction. A push that would delay the others is skipped and gets no
     * body. The caller must pass it to [pushAlone].
     */
    fun pushTogether(pushes: List<Push>, bodies: ResponseBodies): Unit = database.inTransaction { handle ->
        handle.shortenNetworkTimeout()
        val group = lockGroup(handle, pushes)
        if (group.isNotEmpty()) {
            val results = pushProcessor.applyPushes(handle, group)
            writeResponses(handle, group, handle.findSyncPositions(group), results, bodies)
        }
    }

    /** Returns the pushes that remove no files, have a bounded response, and whose account lock was free. */
    private fun lockGroup(handle: Handle, pushes: List<Push>): List<Push> {
        val positions = handle.findSyncPositions(pushes.filterNot(Push::hasIrreversibleDeletion))
        val recentPositions = positions.filterValues { position ->
            position.sinceRevision != null && position.latestRevision - position.sinceRevision <= MAX_REVISIONS_BEHIND
        }
        val lockedUserIds = handle.tryLockUsers(recentPositions.keys)
        return pushes.filter { it.userId in lockedUserIds }
    }

    /** Returns the properties that have a lost file. [positions] lacks a property whose first version was refused. */
    private fun writeResponses(
        handle: Handle,
        requests: List<SyncRequest>,
        positions: Map<UUID, SyncPosition>,
        pushResults: Map<UUID, PushResult>,
        bodies: ResponseBodies,
    ): List<PropertyKey> {
        val properties = requests.map(SyncRequest::property)
        val userIds = requests.map(SyncRequest::userId)
        val (complete, incremental) = properties.partition { positions[it.userId]?.sinceRevision == null }
        val missing = missingFiles.findMissingFiles(handle, complete, verifyStored = true) +
            missingFiles.findMissingFiles(handle, incremental, verifyStored = false)

        // PostgreSQL returns the rows as JSON, which is copied to the bodies without being parsed.
        for (userId in userIds) {
            val summary = formatSummary(positions[userId], pushResults[userId], missing[userId].orEmpty())
            bodies[userId].write("""${summary.removeSuffix("}")},"rows":""".toByteArray())
        }
        handle.writeChangedRows(properties.associateWith { positions[it.userId]?.sinceRevision ?: 0 }, bodies)
        for (userId in userIds) bodies[userId].write("}".toByteArray())

        return properties.filter { missing[it.userId].orEmpty().any(MissingFile::lost) }
    }

    private fun formatSummary(position: SyncPosition?, pushResult: PushResult?, missing: List<MissingFile>): String {
        val pushFields = pushResult?.let { mapOf("accepted" to it.acceptedChangeIds, "refused" to it.refused) }
        return json.writeValueAsString(
            pushFields.orEmpty() + mapOf(
                "serverTime" to getServerTime(),
                "cursor" to position?.latestCursor,
                "everything" to (position?.sinceRevision == null),
                "missingFiles" to missing.map(MissingFile::documentId),
            ),
        )
    }
}
