package homebasis.documents

import homebasis.files.TemporaryFile
import homebasis.support.TestServer
import homebasis.support.cursor
import homebasis.support.getTexts
import homebasis.support.listTemporaryFiles
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.collections.shouldBeEmpty
import io.kotest.matchers.collections.shouldHaveSize
import io.kotest.matchers.shouldBe
import io.mockk.MockKMatcherScope
import io.mockk.clearMocks
import io.mockk.every
import io.mockk.spyk
import io.mockk.verifyOrder
import java.io.IOException

class FileStoreFailureTest : FunSpec({
    val server = autoClose(TestServer(wrapFileStore = { spyk(it) }))

    fun spyOnNextTemporaryFile(): TemporaryFile {
        val temporaryFile = spyk(server.fileStore.createTemporaryFile())
        every { server.fileStore.createTemporaryFile() } returns temporaryFile
        return temporaryFile
    }

    afterTest { clearMocks(server.fileStore) }

    test("an upload is synced before it is renamed") {
        val temporaryFile = spyOnNextTemporaryFile()

        server.signUp().createProperty().createUploadedDocument()

        verifyOrder {
            temporaryFile.append(any(), any())
            temporaryFile.sync()
            temporaryFile.moveTo(any())
        }
    }

    val operations = mapOf<String, MockKMatcherScope.(TemporaryFile) -> Unit>(
        "write" to { it.append(any(), any()) },
        "sync" to { it.sync() },
        "rename" to { it.moveTo(any()) },
    )
    for ((name, operation) in operations) {
        test("a failed $name gets a 507, and the file is still listed as missing") {
            val user = server.signUp()
            val property = user.createProperty()
            val document = property.createDocument()
            val cursor = property.pullRows().cursor
            val temporaryFile = spyOnNextTemporaryFile()
            every { operation(temporaryFile) } throws IOException("No space left on device")

            property.uploadFile(document).shouldHaveError(507, "storage_full")

            (user.listFiles() + server.listTemporaryFiles()).shouldBeEmpty()
            property.pullRows(cursor).body.getTexts("missingFiles") shouldBe listOf(document.id)
        }
    }

    test("a refused upload succeeds once the store has room") {
        val property = server.signUp().createProperty()
        val document = property.createDocument()
        every { server.fileStore.createTemporaryFile() } throws IOException("No space left on device")
        property.uploadFile(document).shouldHaveError(507, "storage_full")

        clearMocks(server.fileStore)

        property.uploadFile(document).shouldHaveStatus(204)
    }

    test("the cleanup job retries a failed removal") {
        val user = server.signUp()
        val property = user.createProperty()
        every { server.fileStore.removeFile(any()) } throws IOException()
        property.deleteDocument(property.createUploadedDocument())
        user.listFiles() shouldHaveSize 1
        clearMocks(server.fileStore)

        server.runCleanup()

        user.listFiles().shouldBeEmpty()
    }

    test("cleanup continues after a file that cannot be removed") {
        val users = List(2) { server.signUp() }
        every { server.fileStore.removeFile(any()) } throws IOException()
        for (user in users) user.createProperty().run { deleteDocument(createUploadedDocument()) }
        every { server.fileStore.removeFile(any()) } throws IOException() andThenAnswer { callOriginal() }

        server.runCleanup()

        users.flatMap { it.listFiles() } shouldHaveSize 1
    }
})
